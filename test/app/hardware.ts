import type {Clock} from '../../src/shared/ports/clock';
import type {
  KeyValueStorage,
  SecretStore,
} from '../../src/shared/ports/storage';

/** Android cannot read back a longer value. */
const MAX_READABLE_LENGTH = 2_000_000;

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
      const value = disk.values.get(key) ?? null;
      if (value !== null && value.length > MAX_READABLE_LENGTH) {
        throw new Error(`The value of ${key} is too long: ${value.length}`);
      }
      return value;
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

/** The phone's settable clock. Its alarms follow its reading, as the system's do. */
export const createWallClock = (baseClock: Clock) => {
  type Alarm = {at: number; callback: () => void; cancel?: () => void};
  const alarms = new Set<Alarm>();
  let errorMs = 0;

  const now = () => baseClock.now() + errorMs;
  const armAlarm = (alarm: Alarm) => {
    alarm.cancel?.();
    alarm.cancel = baseClock.after(alarm.at - now(), () => {
      alarms.delete(alarm);
      alarm.callback();
    });
  };

  return {
    now,
    after: (delayMs: number, callback: () => void) => {
      const alarm: Alarm = {at: now() + delayMs, callback};
      alarms.add(alarm);
      armAlarm(alarm);
      return () => {
        alarms.delete(alarm);
        alarm.cancel?.();
      };
    },
    /** Sets how far this clock is ahead of `baseClock`. */
    setError: (nextErrorMs: number) => {
      errorMs = nextErrorMs;
      alarms.forEach(armAlarm);
    },
  };
};
