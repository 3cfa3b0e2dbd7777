import type {NotificationEvent} from '../../src/shared/ports/notifier';
import {createPhone, type PhoneOptions} from '../app/phone';
import type {RequestOutcome} from '../app/transport';
import type {TestUser} from '../server/client';
import type {TestServer} from '../server/testServer';
import type {Environment} from './environment';
import {SECOND} from './model/calendar';

const KILL_PROBABILITY = 0.12;
const MAX_STEPS_BEFORE_KILL = 90;
const BAD_NETWORK_PROBABILITY = 0.12;
const REQUEST_FAULT_PROBABILITY = 0.35;
const REQUEST_FAULTS = [
  'requestLost',
  'replyLost',
  'repeated',
  'replyDelayed',
  'proxyError',
] as const;

type DeviceOptions = PhoneOptions & {name: string; user: TestUser};

/** A phone whose app runs in short activations, each with its own random faults. */
export const createDevice = (
  environment: Environment,
  server: TestServer,
  {name, user, ...phoneOptions}: DeviceOptions,
) => {
  const {random, clock, scheduleTask, incrementCount, logEvent} = environment;
  const phone = createPhone(server, phoneOptions);
  let stepsBeforeKill = Infinity;
  let hasBadNetwork = false;
  let cancelSuspension = () => {};

  const suspendApp = () => {
    cancelSuspension();
    device.isActive = false;
    stepsBeforeKill = Infinity;
    void phone.setForeground(false);
    phone.suspend();
  };

  const chooseFaults = () => {
    const {areFaultsEnabled} = environment;
    stepsBeforeKill =
      areFaultsEnabled && random.nextBoolean(KILL_PROBABILITY)
        ? random.nextLogUniform(1, MAX_STEPS_BEFORE_KILL)
        : Infinity;
    hasBadNetwork =
      areFaultsEnabled && random.nextBoolean(BAD_NETWORK_PROBABILITY);
  };

  const device = {
    name,
    user,
    phone,
    platform: phoneOptions.platform,
    isActive: false,
    isOnline: true,
    delayedReplyCount: 0,
    /** `Model.version` at the last complete sync, and the time of that sync. */
    syncedVersion: 0,
    syncedAt: clock.now(),
    /** When the app last handled an activation to the end. */
    completedRunAt: clock.now(),
    /** When the app was last killed between two steps. */
    interruptedAt: 0,
    clockChangedAt: 0,
    /** What has happened during the current task. */
    activity: {wasActivated: false, hadFault: false, hasReadSnapshot: false},
    suspendApp,

    /** Launches or resumes the app, without waiting for it. */
    activateApp: ({isForeground}: {isForeground: boolean}) => {
      if (!device.isActive) {
        chooseFaults();
      }
      device.isActive = true;
      device.activity.wasActivated = true;
      cancelSuspension();
      cancelSuspension = scheduleTask(
        random.nextInteger(10 * SECOND, (isForeground ? 35 : 15) * SECOND),
        suspendApp,
      );

      void phone.setOnline(device.isOnline, {
        notifiesApp: isForeground || device.platform === 'android',
      });
      if (!phone.isRunning()) {
        incrementCount('app: cold starts');
        logEvent(`${name}: cold start`);
        void phone.launch({isForeground});
        return;
      }
      phone.resume();
      if (isForeground) {
        void phone.setForeground(true);
      }
    },

    /** The event is lost if the app has been killed since its activation. */
    emitEvent: (event: NotificationEvent) => {
      if (event.type !== 'delivered') {
        void phone.notifier.dismiss([event.id]);
      }
      if (phone.isRunning()) {
        void phone.notifier.emit(event);
      }
    },

    setOnline: (isOnline: boolean) => {
      logEvent(`${name}: ${isOnline ? 'online' : 'offline'}`);
      device.isOnline = isOnline;
      void phone.setOnline(isOnline, {notifiesApp: device.isActive});
    },
  };

  const delayReply = (): RequestOutcome => {
    device.delayedReplyCount += 1;
    const replyAfter = new Promise<void>(resolve =>
      scheduleTask(random.nextInteger(100, 14 * SECOND), () => {
        device.delayedReplyCount -= 1;
        device.activity.hadFault = true;
        resolve();
      }),
    );
    return {replyAfter};
  };

  phone.transport.getOutcome = route => {
    if (environment.isServerDown) {
      return 503;
    }
    if (!hasBadNetwork || !random.nextBoolean(REQUEST_FAULT_PROBABILITY)) {
      return 'delivered';
    }
    const fault = random.pickItem(REQUEST_FAULTS);
    device.activity.hadFault = true;
    incrementCount(`faults: ${fault}`);
    logEvent(`${name}: ${route} ${fault}`);
    if (fault === 'replyDelayed') {
      return delayReply();
    }
    return fault === 'proxyError' ? 502 : fault;
  };

  phone.onStep = step => {
    stepsBeforeKill -= 1;
    if (stepsBeforeKill === 0) {
      incrementCount('faults: kills between two steps');
      logEvent(`${name}: killed before ${step}`);
      device.interruptedAt = clock.now();
      phone.kill();
      suspendApp();
    }
  };

  // A suspended app gets no event. A task activates it first, and then emits.
  const subscribe = phone.notifier.onEvent;
  phone.notifier.onEvent = handler =>
    subscribe(async event => (device.isActive ? handler(event) : undefined));

  return device;
};
export type Device = ReturnType<typeof createDevice>;
