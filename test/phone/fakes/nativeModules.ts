import {randomBytes} from 'node:crypto';
import {
  createFakeFiles,
  createFakeKeychain,
  createFakeStorage,
} from './fakeDisk';
import {createFakeNotifee} from './fakeNotifee';

const createEmitterMock = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const createDialogMock = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(async () => true),
});

/** Fake modules, keyed by their names in `NativeModules`. */
export const createNativeModules = (system: {
  appState: string;
  isConnected: boolean | null;
}) => ({
  AppState: {
    ...createEmitterMock(),
    getConstants: () => ({initialAppState: system.appState}),
    getCurrentAppState: jest.fn(),
  },
  HeadlessJsTaskSupport: {notifyTaskFinished: jest.fn()},
  NotifeeApiModule: createFakeNotifee(),
  ReactNativeFs: createFakeFiles(),
  RNAsyncStorage: createFakeStorage(),
  RNBackgroundFetch: {
    ...createEmitterMock(),
    configure: jest.fn(async () => 2),
    finish: jest.fn(),
  },
  RNCClipboard: {...createEmitterMock(), setString: jest.fn()},
  RNCDatePicker: createDialogMock(),
  RNCTimePicker: createDialogMock(),
  RNCMaterialDatePicker: createDialogMock(),
  RNCMaterialTimePicker: createDialogMock(),
  RNCNetInfo: {
    ...createEmitterMock(),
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
