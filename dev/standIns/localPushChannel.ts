import type {PushMessage} from '@dosewren/domain';
import {nanoid} from 'nanoid';
import type {PushChannel} from '../../src/shared/ports/pushChannel';
import type {KeyValueStorage} from '../../src/shared/ports/storage';

export interface LocalPushChannel extends PushChannel {
  /** Null while the channel is not registered. */
  token(): Promise<string | null>;
  /** Delivers a message, and resolves once the app has handled it. */
  inject(message: PushMessage): Promise<void>;
}

const TOKEN_KEY = 'dev.pushToken';

export const createLocalPushChannel = (
  storage: KeyValueStorage,
): LocalPushChannel => {
  const listeners = new Set<(message: PushMessage) => Promise<void>>();

  return {
    register: async () => {
      const token = (await storage.get(TOKEN_KEY)) ?? `local-${nanoid()}`;
      await storage.set(TOKEN_KEY, token);
      return token;
    },
    unregister: () => storage.remove([TOKEN_KEY]),
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    token: () => storage.get(TOKEN_KEY),
    inject: async message => {
      await Promise.all([...listeners].map(listener => listener(message)));
    },
  };
};
