import type {Unsubscribe} from '../../../src/shared/ports/clock';
import type {NotifierStatus} from '../../../src/shared/ports/notifier';
import {lastSignInCode} from '../../protocol';
import type {NotifierState, TrayAction} from '../../standIns/localNotifier';
import {callDevServer} from '../callDevServer';
import {createDevice, type Device} from '../standIns/device';
import type {HandOver} from '../standIns/handOvers';
import {createSharedClock} from '../standIns/sharedClock';
import {hostApp} from './appProcess';
import {linkToServer, type ServerLink} from './serverLink';
import type {Switches} from './switches';

export type PhoneState = {
  now: number;
  timeZone: string;
  isOnline: boolean;
  switches: Switches;
  notifier: NotifierState;
  handOvers: HandOver[];
  vibrations: Device['vibrations'];
};

/** The phone around the app, as the dev panel and the journeys work it. */
export type DevPhone = ServerLink & {
  state(): PhoneState;
  subscribe(listener: () => void): Unsubscribe;
  flip(change: Partial<Switches>): void;
  setNotifierStatus(change: Partial<NotifierStatus>): void;
  press(notificationId: string, action: TrayAction): Promise<void>;
  runBackgroundSync(): Promise<void>;
  /** Asks for a code, reads it in the mailbox and enters it. */
  signIn(email: string): Promise<void>;
};

declare global {
  interface Window {
    devPhone: Promise<DevPhone>;
  }
}

export const startPhone = async (name: string): Promise<DevPhone> => {
  const {offsetMs} = await callDevServer('clock/read');
  const clock = createSharedClock(offsetMs);
  const device = createDevice(name, clock);
  const {switches, handOvers, vibrations} = device;
  const {notifier, network, lifecycle, locale} = device.services;
  const wakeApp = hostApp(device);

  return {
    ...linkToServer(device, clock, wakeApp),
    state: () => ({
      now: clock.system.now(),
      timeZone: locale.read().timeZone,
      isOnline: network.isOnline(),
      switches: switches.get(),
      notifier: notifier.state(),
      handOvers: handOvers.get(),
      vibrations,
    }),
    subscribe: listener => {
      const subscriptions = [switches, notifier, handOvers].map(source =>
        source.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    flip: change => {
      switches.set({...switches.get(), ...change});
      if ('timeZone' in change) {
        lifecycle.leaveAndReturn();
      }
    },
    setNotifierStatus: change => {
      notifier.setStatus(change);
      lifecycle.leaveAndReturn();
    },
    press: async (notificationId, action) => {
      wakeApp();
      const handled = notifier.press(notificationId, action);
      if (action === 'opened') {
        switches.set({...switches.get(), app: 'foreground'});
      }
      await handled;
    },
    runBackgroundSync: () => {
      wakeApp();
      return device.runBackgroundTask();
    },
    signIn: async email => {
      const {session} = wakeApp();
      await session.requestCode(email);
      const code = lastSignInCode(await callDevServer('mailbox/read'), email);
      await session.signIn(email, code);
    },
  };
};
