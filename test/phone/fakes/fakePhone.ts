import {Platform} from 'react-native';
import {createNativeModules} from './nativeModules';

jest.unmock('react-native/Libraries/AppState/AppState');

export const API_URL = process.env.API_URL!;
export const isAndroid = Platform.OS === 'android';

/** As notifee's native halves number them. */
export const notifeeEvents = {dismissed: 0, press: 1, action: 2, delivered: 3};
const NOTIFEE_EVENT = 'app.notifee.notification-event';

// Each process has its own modules, so they are asked for at each use.
const reactNative = () => require('react-native');

/** Lets pending promises run, and timers that are due within `ms`. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const installFakeTimers = (now: number) =>
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });

/**
 * A phone's native side, under each library's real JavaScript. `require` the
 * code under test after this call, and again after `restart`.
 */
export const createFakePhone = (now = Date.now()) => {
  installFakeTimers(now);
  const system = {appState: 'active', isConnected: true as boolean | null};
  const native = createNativeModules(system);
  const fetch = jest.fn(async () => new Response(null, {status: 204}));
  const emit = (name: string, event: object) =>
    reactNative().DeviceEventEmitter.emit(name, event);

  /** Kills the app. What the system holds for it stays. */
  const restart = (appState = 'active') => {
    const killedAt = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(killedAt);
    jest.resetModules();
    system.appState = appState;
    Object.assign(reactNative().NativeModules, native);
    // Node has a `crypto`, which would hide a missing polyfill.
    Object.defineProperty(global, 'crypto', {value: undefined, writable: true});
    Object.assign(global, {fetch, nativeCallSyncHook: jest.fn()});
  };
  restart();

  const runHeadlessTask = (name: string, data: object) =>
    new Promise(resolve => {
      native.HeadlessJsTaskSupport.notifyTaskFinished.mockImplementation(
        resolve,
      );
      reactNative().AppRegistry.startHeadlessTask(1, name, data);
    });

  return {
    native,
    system,
    fetch,
    emit,
    restart,
    runHeadlessTask,
    setAppState: (appState: string) => {
      emit('appStateDidChange', {app_state: appState});
      return settle();
    },
    setConnected: (isConnected: boolean | null) => {
      system.isConnected = isConnected;
      emit('netInfo.networkStatusDidChange', {isConnected});
      return settle();
    },
    notifyInForeground: (event: object) => {
      emit(NOTIFEE_EVENT, event);
      return settle();
    },
    notifyInBackground: async (event: object) => {
      await (isAndroid
        ? runHeadlessTask(NOTIFEE_EVENT, event)
        : emit(`${NOTIFEE_EVENT}-background`, event));
      await settle();
    },
  };
};

export const actionOn = (notification: object, id: string) => ({
  type: notifeeEvents.action,
  detail: {notification, pressAction: {id}},
});
