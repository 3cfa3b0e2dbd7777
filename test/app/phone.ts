import {createLocalNotifier} from '../../dev/standIns/localNotifier';
import {createLocalPushChannel} from '../../dev/standIns/localPushChannel';
import {
  createRuntime,
  type Runtime,
} from '../../src/features/runtime/createRuntime';
import type {LocaleSettings} from '../../src/shared/ports/device';
import type {Services} from '../../src/shared/ports/services';
import type {TestServer} from '../server/testServer';
import {createAppProcess, type AppProcess} from './appProcess';
import {
  createDisk,
  createKeychain,
  createSwitch,
  createWallClock,
} from './hardware';
import {createWire} from './wire';

export type PhoneOptions = {
  platform?: 'android' | 'ios';
  hasPush?: boolean;
  locale?: Partial<LocaleSettings>;
  /** The ports that only screens use, and any other to replace. */
  services?: Partial<Services>;
};

/**
 * A whole phone that runs the real app logic against a test server, on its
 * clock. The disk, keychain and notifications outlive the app's process.
 */
export const createPhone = (
  server: TestServer,
  {platform, hasPush, locale, services}: PhoneOptions = {},
) => {
  const clock = createWallClock(server.clock);
  const disk = createDisk();
  const keychain = createKeychain();
  const online = createSwitch(true);
  const foreground = createSwitch(false);
  let isConnected = true;
  const wire = createWire(server, () => isConnected);
  const push = createLocalPushChannel(disk.port);
  const notifier = createLocalNotifier({
    clock,
    platform,
    isForeground: foreground.get,
  });
  notifier.setStatus({permission: 'granted'});

  let app: AppProcess | undefined;
  let backgroundTask = async () => {};

  const createServices = ({stepping, createClock}: AppProcess) =>
    ({
      apiUrl: 'https://api.dosewren.test',
      clock: createClock(server.clock, clock.now),
      storage: stepping('disk', disk.port),
      secrets: stepping('keychain', keychain.port),
      network: {isOnline: online.get, onChange: online.onChange},
      lifecycle: {isForeground: foreground.get, onChange: foreground.onChange},
      notifier: stepping('notifier', notifier, [
        'schedule',
        'show',
        'cancelPending',
        'dismiss',
      ]),
      backgroundSync: {register: task => (backgroundTask = task)},
      locale: {read: () => ({...phone.locale})},
      push: hasPush
        ? stepping('push', push, ['register', 'unregister'])
        : undefined,
      ...services,
    }) as Services;

  const phone = {
    clock,
    disk,
    keychain,
    wire,
    push,
    notifier,
    /** That of the last launch. */
    runtime: undefined as unknown as Runtime,
    locale: {
      languageTag: 'en-US',
      timeZone: 'America/New_York',
      uses24HourClock: true,
      firstWeekday: 0,
      ...locale,
    },
    /** Runs before each step. Killing the app here keeps that step from happening. */
    onStep: (_name: string) => {},

    isRunning: () => app?.isAlive() ?? false,
    settled: async () => app?.settled(),
    suspend: () => app?.suspend(),
    resume: () => app?.resume(),

    kill: () => {
      app?.kill();
      foreground.set(false);
    },

    /** A cold start, which ends any process still running. */
    launch: async ({isForeground = true} = {}) => {
      phone.kill();
      foreground.set(isForeground);
      const started = (app = createAppProcess(name => phone.onStep(name)));
      phone.runtime = createRuntime(createServices(started), {
        adapter: wire.adapterFor(started),
      });
      const stop = started.own(phone.runtime.stop);
      if (!started.isAlive()) {
        stop();
      }
      await phone.settled();
    },

    /** In the background, iOS does not tell the app. */
    setOnline: (isOnline: boolean, {tellsApp = true} = {}) => {
      isConnected = isOnline;
      if (tellsApp) {
        online.set(isOnline);
      }
      return phone.settled();
    },
    setForeground: (isForeground: boolean) => {
      foreground.set(isForeground);
      return phone.settled();
    },
    runBackgroundSync: () => {
      void backgroundTask();
      return phone.settled();
    },

    signIn: async (email: string) => {
      await phone.runtime.session.requestCode(email);
      await phone.runtime.session.signIn(email, server.codeFor(email));
      await phone.settled();
    },
  };
  return phone;
};
export type Phone = ReturnType<typeof createPhone>;
