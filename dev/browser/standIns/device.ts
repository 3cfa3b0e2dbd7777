import type {Haptics} from '../../../src/shared/ports/device';
import type {Services} from '../../../src/shared/ports/services';
import {
  createLocalNotifier,
  type LocalNotifier,
  type NotifierState,
} from '../../standIns/localNotifier';
import {
  createLocalPushChannel,
  type LocalPushChannel,
} from '../../standIns/localPushChannel';
import {createTimerCallService} from '../../standIns/timerCallService';
import {initialSwitches, type Switches} from '../phone/switches';
import {controls} from './controls';
import {openDisk} from './disk';
import {createHandOvers, type HandOver} from './handOvers';
import {createLifecycle, type BrowserLifecycle} from './lifecycle';
import {createLocale} from './locale';
import {installNetwork, type BrowserNetwork} from './network';
import {createObservable, type Observable} from './observable';
import type {SharedClock} from './sharedClock';

export type Device = {
  services: Services & {
    network: BrowserNetwork;
    lifecycle: BrowserLifecycle;
    notifier: LocalNotifier;
    push?: LocalPushChannel;
  };
  switches: Observable<Switches>;
  handOvers: Observable<HandOver[]>;
  vibrations: Parameters<Haptics['play']>[0][];
  runBackgroundTask(): Promise<void>;
};

/** A stand-in for every port, with the handles by which to work them. */
export const createDevice = (name: string, clock: SharedClock): Device => {
  const disk = openDisk(name);
  const switches = createObservable({
    ...initialSwitches,
    ...disk.load<Switches>('switches'),
  });
  switches.subscribe(current => disk.save('switches', current));

  const notifier = createLocalNotifier({
    clock: clock.system,
    saved: disk.load<NotifierState>('notifier'),
  });
  notifier.subscribe(() => disk.save('notifier', notifier.state()));
  // What fell due while the page was closed rings before the app starts.
  clock.system.advance(0);

  const calls = createTimerCallService(clock.system);
  calls.setOutcome(switches.get().callOutcome);
  switches.subscribe(({callOutcome}) => calls.setOutcome(callOutcome));

  const handOvers = createObservable<HandOver[]>([]);
  const vibrations: Device['vibrations'] = [];
  let backgroundTask: (() => Promise<void>) | undefined;

  return {
    switches,
    handOvers,
    vibrations,
    runBackgroundTask: async () => backgroundTask?.(),
    services: {
      apiUrl: window.location.origin,
      clock: clock.app,
      storage: disk.storage,
      secrets: disk.secrets,
      network: installNetwork(switches, clock),
      lifecycle: createLifecycle(switches),
      locale: createLocale(switches),
      notifier,
      controls,
      backgroundSync: {register: task => (backgroundTask = task)},
      haptics: {play: feedback => vibrations.push(feedback)},
      ...createHandOvers(next => handOvers.set([...handOvers.get(), next])),
      ...(switches.get().push && {push: createLocalPushChannel(disk.storage)}),
      ...(switches.get().calls && {calls}),
    },
  };
};
