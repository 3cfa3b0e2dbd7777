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
  createObservableFlag,
  createWallClock,
} from './hardware';
import {createTransport} from './transport';

export type PhoneOptions = {
  platform?: 'android' | 'ios';
  hasPush?: boolean;
  locale?: Partial<LocaleSettings>;
  /** Additional ports for screens, and overrides of the default ports. */
  services?: Partial<Services>;
};

/**
 * A simulated phone that runs the app's runtime against `server`, on `server.clock`.
 * The disk, keychain and notifications persist across app processes.
 */
export const createPhone = (
  server: TestServer,
  {platform, hasPush, locale, services}: PhoneOptions = {},
) => {
  const clock = createWallClock(server.clock);
  const disk = createDisk();
  const keychain = createKeychain();
  const online = createObservableFlag(true);
  const foreground = createObservableFlag(false);
  let isConnected = true;
  const transport = createTransport(server, () => isConnected);
  const push = createLocalPushChannel(disk.port);
  const notifier = createLocalNotifier({
    clock,
    platform,
    isForeground: foreground.get,
  });
  notifier.setStatus({permission: 'granted'});

  let appProcess: AppProcess | undefined;
  let runBackgroundTask = async () => {};

  const createServices = ({wrapPort, createClock}: AppProcess) =>
    ({
      apiUrl: 'https://api.dosewren.test',
      clock: createClock(server.clock, clock.now),
      storage: wrapPort('disk', disk.port),
      secrets: wrapPort('keychain', keychain.port),
      network: {isOnline: online.get, onChange: online.onChange},
      lifecycle: {isForeground: foreground.get, onChange: foreground.onChange},
      notifier: wrapPort('notifier', notifier, [
        'schedule',
        'show',
        'cancelPending',
        'dismiss',
      ]),
      backgroundSync: {register: task => (runBackgroundTask = task)},
      locale: {read: () => ({...phone.locale})},
      push: hasPush
        ? wrapPort('push', push, ['register', 'unregister'])
        : undefined,
      ...services,
    }) as Services;

  const phone = {
    clock,
    disk,
    keychain,
    transport,
    push,
    notifier,
    /** The runtime of the most recent `launch`. */
    runtime: undefined as unknown as Runtime,
    locale: {
      languageTag: 'en-US',
      timeZone: 'America/New_York',
      uses24HourClock: true,
      firstWeekday: 0,
      ...locale,
    },
    /** Runs before each step. Killing the app here prevents that step. */
    onStep: (_name: string) => {},

    isRunning: () => appProcess?.isAlive() ?? false,
    waitUntilIdle: async () => appProcess?.waitUntilIdle(),
    suspend: () => appProcess?.suspend(),
    resume: () => appProcess?.resume(),

    kill: () => {
      appProcess?.kill();
      foreground.set(false);
    },

    /** Kills any running process, then cold-starts the app. */
    launch: async ({isForeground = true} = {}) => {
      phone.kill();
      foreground.set(isForeground);
      const newProcess = (appProcess = createAppProcess(name =>
        phone.onStep(name),
      ));
      phone.runtime = createRuntime(createServices(newProcess), {
        adapter: transport.createAdapter(newProcess),
      });
      const stopRuntime = newProcess.registerCleanUp(phone.runtime.stop);
      if (!newProcess.isAlive()) {
        stopRuntime();
      }
      await phone.waitUntilIdle();
    },

    /** `notifiesApp: false` simulates iOS, which sends a background app no network event. */
    setOnline: (isOnline: boolean, {notifiesApp = true} = {}) => {
      isConnected = isOnline;
      if (notifiesApp) {
        online.set(isOnline);
      }
      return phone.waitUntilIdle();
    },
    setForeground: (isForeground: boolean) => {
      foreground.set(isForeground);
      return phone.waitUntilIdle();
    },
    runBackgroundSync: () => {
      void runBackgroundTask();
      return phone.waitUntilIdle();
    },

    signIn: async (email: string) => {
      await phone.runtime.session.requestCode(email);
      await phone.runtime.session.signIn(email, server.codeFor(email));
      await phone.waitUntilIdle();
    },
  };
  return phone;
};
export type Phone = ReturnType<typeof createPhone>;
