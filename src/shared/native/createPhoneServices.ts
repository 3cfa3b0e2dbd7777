import type {Services} from '../ports/services';
import {backgroundSync} from './backgroundSync';
import {clipboard} from './clipboard';
import {clock} from './clock';
import {controls} from './controls/controls';
import {dialler} from './dialler';
import {haptics} from './haptics';
import {lifecycle} from './lifecycle';
import {locale} from './locale';
import {createNetwork} from './network';
import {createNotifier} from './notifee/notifier';
import {systemSettings} from './notifee/systemSettings';
import {secrets} from './secrets';
import {createSharing} from './sharing';
import {storage} from './storage';

/** Call once, as the entry point loads. */
export const createPhoneServices = (apiUrl: string): Services => ({
  apiUrl,
  clock,
  storage,
  secrets,
  network: createNetwork(apiUrl, lifecycle),
  lifecycle,
  notifier: createNotifier(),
  backgroundSync,
  locale,
  haptics,
  clipboard,
  sharing: createSharing(clock),
  systemSettings,
  dialler,
  controls,
});
