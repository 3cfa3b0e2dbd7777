import type {
  KeyValueStorage,
  SecretStore,
} from '../../../src/shared/ports/storage';

export const FIRST_PHONE = '1';

/** Each phone of one browser has its own keys in localStorage. */
export const diskKey = (phoneName: string, key: string): string =>
  `phone-${phoneName}/${key}`;

type Disk = {
  storage: KeyValueStorage;
  secrets: SecretStore;
  /** The system's own state, which the app never sees. */
  load<Value>(name: string): Partial<Value>;
  save(name: string, value: unknown): void;
};

export const openDisk = (phoneName: string): Disk => {
  const appPrefix = diskKey(phoneName, 'app/');
  const keychain = diskKey(phoneName, 'keychain');

  return {
    storage: {
      get: async key => localStorage.getItem(appPrefix + key),
      set: async (key, value) => localStorage.setItem(appPrefix + key, value),
      remove: async keys =>
        keys.forEach(key => localStorage.removeItem(appPrefix + key)),
      keys: async () =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(appPrefix))
          .map(key => key.slice(appPrefix.length)),
    },
    secrets: {
      read: async () => localStorage.getItem(keychain),
      write: async secret => localStorage.setItem(keychain, secret),
      clear: async () => localStorage.removeItem(keychain),
    },
    load: name =>
      JSON.parse(localStorage.getItem(diskKey(phoneName, name)) ?? '{}'),
    save: (name, value) =>
      localStorage.setItem(diskKey(phoneName, name), JSON.stringify(value)),
  };
};
