import {randomBytes} from 'node:crypto';
import {
  createFakeFiles,
  createFakeKeychain,
  createFakeStorage,
} from './fakeDisk';
import {createFakeNotifee} from './fakeNotifee';

const emitter = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

const dialog = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(async () => true),
});

/** Under the names by which the libraries ask React Native for them. */
export const createNativeModules = (system: {
  appState: string;
  isConnected: boolean | null;
}) => ({
  AppState: {
    ...emitter(),
    getConstants: () => ({initialAppState: system.appState}),
    getCurrentAppState: jest.fn(),
  },
  HeadlessJsTaskSupport: {notifyTaskFinished: jest.fn()},
  NotifeeApiModule: createFakeNotifee(),
  ReactNativeFs: createFakeFiles(),
  RNAsyncStorage: createFakeStorage(),
  RNBackgroundFetch: {
    ...emitter(),
    configure: jest.fn(async () => 2),
    finish: jest.fn(),
  },
  RNCClipboard: {...emitter(), setString: jest.fn()},
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: async () => ({isConnected: system.isConnected}),
  },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNHapticFeedback: {trigger: jest.fn()},
  RNKeychainManager: createFakeKeychain(),
  RNLocalize: {
    getLocales: jest.fn(() => [{languageCode: 'en', languageTag: 'en-US'}]),
    getCountry: jest.fn(() => 'US'),
    getTimeZone: jest.fn(() => 'America/New_York'),
    uses24HourClock: jest.fn(() => false),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({success: true})),
  },
});
