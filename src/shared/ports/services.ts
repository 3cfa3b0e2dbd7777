import type {CallService} from './callService';
import type {Clock} from './clock';
import type {Controls} from './controls';
import type {
  BackgroundSync,
  Clipboard,
  DeviceLocale,
  Dialler,
  Haptics,
  Lifecycle,
  Network,
  Sharing,
  SystemSettings,
} from './device';
import type {Notifier} from './notifier';
import type {PushChannel} from './pushChannel';
import type {KeyValueStorage, SecretStore} from './storage';

/** All that the app needs from outside. An entry point hands it in. */
export type Services = {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  secrets: SecretStore;
  network: Network;
  lifecycle: Lifecycle;
  notifier: Notifier;
  backgroundSync: BackgroundSync;
  locale: DeviceLocale;
  haptics: Haptics;
  clipboard: Clipboard;
  sharing: Sharing;
  systemSettings: SystemSettings;
  dialler: Dialler;
  controls: Controls;
  push?: PushChannel;
  calls?: CallService;
};
