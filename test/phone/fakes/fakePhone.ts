import {Platform} from 'react-native';
import {createNativeModules} from './nativeModules';

jest.unmock('react-native/Libraries/AppState/AppState');

export const API_URL = process.env.API_URL!;
export const isAndroid = Platform.OS === 'android';

/** The values of notifee's `EventType`. */
export const notifeeEvents = {dismissed: 0, press: 1, action: 2, delivered: 3};
const NOTIFEE_EVENT = 'app.notifee.notification-event';

// `restartApp` resets the module registry, so the module is required at each use.
const requireReactNative = () => require('react-native');

/** Lets pending promises run, and timers that are due within `ms`. */
export const advanceTimers = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const installFakeTimers = (now: number) =>
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });

/**
 * Installs fake native modules for the libraries' real JavaScript. `require` the
 * code under test after this call, and again after `restartApp`.
 */
export const createFakePhone = (now = Date.now()) => {
  installFakeTimers(now);
  const system = {appState: 'active', isConnected: true as boolean | null};
  const native = createNativeModules(system);
  const fetch = jest.fn(async () => new Response(null, {status: 204}));
  const emitNativeEvent = (name: string, event: object) =>
    requireReactNative().DeviceEventEmitter.emit(name, event);

  /** Resets the timers and JavaScript modules. Native module state persists. */
  const restartApp = (appState = 'active') => {
    const killedAt = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(killedAt);
    jest.resetModules();
    system.appState = appState;
    Object.assign(requireReactNative().NativeModules, native);
    // Node has a `crypto`, which would hide a missing polyfill.
    Object.defineProperty(global, 'crypto', {value: undefined, writable: true});
    Object.assign(global, {fetch, nativeCallSyncHook: jest.fn()});
  };
  restartApp();

  const runHeadlessTask = (name: string, data: object) =>
    new Promise(resolve => {
      native.HeadlessJsTaskSupport.notifyTaskFinished.mockImplementation(
        resolve,
      );
      requireReactNative().AppRegistry.startHeadlessTask(1, name, data);
    });

  return {
    native,
    system,
    fetch,
    emitNativeEvent,
    restartApp,
    runHeadlessTask,
    setAppState: (appState: string) => {
      emitNativeEvent('appStateDidChange', {app_state: appState});
      return advanceTimers();
    },
    setConnected: (isConnected: boolean | null) => {
      system.isConnected = isConnected;
      emitNativeEvent('netInfo.networkStatusDidChange', {isConnected});
      return advanceTimers();
    },
    notifyInForeground: (event: object) => {
      emitNativeEvent(NOTIFEE_EVENT, event);
      return advanceTimers();
    },
    notifyInBackground: async (event: object) => {
      await (isAndroid
        ? runHeadlessTask(NOTIFEE_EVENT, event)
        : emitNativeEvent(`${NOTIFEE_EVENT}-background`, event));
      await advanceTimers();
    },
  };
};

export const createActionEvent = (notification: object, id: string) => ({
  type: notifeeEvents.action,
  detail: {notification, pressAction: {id}},
});
