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
    /** Replace this to inject read and write failures. */
    shouldFail: (_operation: 'read' | 'write', _key: string) => false,
  };
  const throwIfFailing = (operation: 'read' | 'write', key: string) => {
    if (disk.shouldFail(operation, key)) {
      throw new Error(`Simulated disk ${operation} failure for key ${key}`);
    }
  };
  const port: KeyValueStorage = {
    get: async key => {
      throwIfFailing('read', key);
      const value = disk.values.get(key) ?? null;
      if (value !== null && value.length > MAX_READABLE_LENGTH) {
        throw new Error(
          `The value of ${key} has length ${value.length}, over MAX_READABLE_LENGTH`,
        );
      }
      return value;
    },
    set: async (key, value) => {
      throwIfFailing('write', key);
      disk.values.set(key, value);
    },
    remove: async keys => keys.forEach(key => disk.values.delete(key)),
    keys: async () => [...disk.values.keys()],
  };
  return Object.assign(disk, {port});
};

export const createKeychain = () => {
  const keychain = {secret: null as string | null, isLocked: false};
  const getUnlockedKeychain = () => {
    if (keychain.isLocked) {
      throw new Error('The keychain is locked');
    }
    return keychain;
  };
  const port: SecretStore = {
    read: async () => getUnlockedKeychain().secret,
    write: async secret => {
      getUnlockedKeychain().secret = secret;
    },
    clear: async () => {
      getUnlockedKeychain().secret = null;
    },
  };
  return Object.assign(keychain, {port});
};

export const createObservableFlag = (initialValue: boolean) => {
  const listeners = new Set<(isOn: boolean) => void>();
  let isOn = initialValue;
  return {
    get: () => isOn,
    set: (nextValue: boolean) => {
      if (nextValue !== isOn) {
        isOn = nextValue;
        listeners.forEach(listener => listener(nextValue));
      }
    },
    onChange: (listener: (isOn: boolean) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** An adjustable wall clock. Like system alarms, its timers follow wall-clock time. */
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
