import type {PushMessage} from '@dosewren/domain';
import type {Unsubscribe} from './clock';

export interface PushChannel {
  /** Resolves to the token by which the server reaches this phone. */
  register(): Promise<string>;
  /** The channel only delivers; the app shows the notification. */
  onMessage(listener: (message: PushMessage) => Promise<void>): Unsubscribe;
  unregister(): Promise<void>;
}
