import {hasClockChanged, MINUTE, type ClockSample} from '@dosewren/domain';
import type {KeyValueStorage} from '../../shared/ports/storage';
import {accountKey} from '../storage/keys';
import {storedFormat} from '../storage/storedFormat';

/** The latest comparison of the phone's clock with the server's. Each tap carries it. */
export type ClockSamples = {
  restore(): Promise<void>;
  getLatest(): ClockSample | undefined;
  addSample(sample: ClockSample): void;
};

/** Every reply gives a sample. An unchanged offset is written at most this often. */
const WRITE_INTERVAL_MS = 15 * MINUTE;

const format = storedFormat<ClockSample>();

export const createClockSamples = (
  storage: KeyValueStorage,
  accountId: string,
): ClockSamples => {
  const key = accountKey(accountId, 'clock');
  let latest: ClockSample | undefined;
  let written: ClockSample | undefined;

  return {
    restore: async () => {
      written = format.decode((await storage.get(key)) ?? '');
      latest = written;
    },

    getLatest: () => latest,

    addSample: sample => {
      latest = sample;
      if (
        !written ||
        hasClockChanged(written, sample) ||
        sample.serverTime - written.serverTime >= WRITE_INTERVAL_MS
      ) {
        written = sample;
        storage.set(key, format.encode(sample)).catch(console.warn);
      }
    },
  };
};
