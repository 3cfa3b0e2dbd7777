import type {
  KeyValueStorage,
  SecretStore,
} from '../../src/shared/ports/storage';

export const createDisk = () => {
  const disk = {
    values: new Map<string, string>(),
    /** Which reads and writes fail. */
    fails: (_operation: 'read' | 'write', _key: string) => false,
  };
  const check = (operation: 'read' | 'write', key: string) => {
    if (disk.fails(operation, key)) {
      throw new Error(`The disk cannot ${operation}`);
    }
  };
  const port: KeyValueStorage = {
    get: async key => {
      check('read', key);
      return disk.values.get(key) ?? null;
    },
    set: async (key, value) => {
      check('write', key);
      disk.values.set(key, value);
    },
    remove: async keys => keys.forEach(key => disk.values.delete(key)),
    keys: async () => [...disk.values.keys()],
  };
  return Object.assign(disk, {port});
};

export const createKeychain = () => {
  const keychain = {secret: null as string | null, isLocked: false};
  const open = () => {
    if (keychain.isLocked) {
      throw new Error('The keychain is locked');
    }
    return keychain;
  };
  const port: SecretStore = {
    read: async () => open().secret,
    write: async secret => {
      open().secret = secret;
    },
    clear: async () => {
      open().secret = null;
    },
  };
  return Object.assign(keychain, {port});
};

export const createSwitch = (initial: boolean) => {
  const listeners = new Set<(isOn: boolean) => void>();
  let isOn = initial;
  return {
    get: () => isOn,
    set: (next: boolean) => {
      if (next !== isOn) {
        isOn = next;
        listeners.forEach(listener => listener(next));
      }
    },
    onChange: (listener: (isOn: boolean) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
