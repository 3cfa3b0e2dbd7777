import type {QueryClient, QueryKey} from '@tanstack/react-query';
import type {Services} from '../../shared/ports/services';
import {throwStorageError} from '../api/appError';
import {accountKey} from '../storage/keys';
import {createSerialQueue} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import {selectPersistedData} from './selectPersistedData';

/** Mirrors each query to a key of its own, so a tap rewrites only its patient. */
export type CacheDisk = {
  restore(): Promise<void>;
  /** Resolves once the disk matches what the query holds now. */
  save(queryKey: QueryKey): Promise<void>;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
};

type Saved = {data: unknown; length: number; isSpare: boolean};

/** Android cannot read back a value of about 2 MB. */
const LONGEST_VALUE = 1_500_000;
/** For history and followed patients together. It is all read at each launch. */
const SPARE_LENGTH = 2_000_000;

const format = storedFormat<unknown>();

export const createCacheDisk = (
  {storage, clock}: Pick<Services, 'storage' | 'clock'>,
  queryClient: QueryClient,
  accountId: string,
): CacheDisk => {
  const prefix = accountKey(accountId, 'cache/');
  const inTurn = createSerialQueue();
  /** The least recently written comes first. */
  const saved = new Map<string, Saved>();
  let isOpen = true;

  const remove = async (key: string): Promise<void> => {
    await storage.remove([key]);
    saved.delete(key);
  };

  const makeRoom = async (): Promise<void> => {
    const spares = [...saved].filter(([, {isSpare}]) => isSpare);
    let total = spares.reduce((sum, [, {length}]) => sum + length, 0);
    for (const [key, {length}] of spares) {
      if (total > SPARE_LENGTH) {
        await remove(key);
        total -= length;
      }
    }
  };

  const write = async (queryKey: QueryKey): Promise<void> => {
    const key = prefix + queryKey.join('/');
    const data = queryClient.getQueryData(queryKey);
    if (!isOpen || data === saved.get(key)?.data) {
      return;
    }
    const kept = selectPersistedData(queryKey, data, accountId, clock.now());
    const text = kept ? format.encode(kept.data) : '';
    if (kept && text.length <= LONGEST_VALUE) {
      await storage.set(key, text);
      saved.delete(key);
      saved.set(key, {data, length: text.length, isSpare: kept.isSpare});
      await makeRoom();
    } else if (saved.has(key)) {
      await remove(key);
    }
  };

  const read = async (key: string): Promise<void> => {
    const queryKey = key.slice(prefix.length).split('/');
    const text = (await storage.get(key)) ?? '';
    const data = format.decode(text);
    const kept = selectPersistedData(queryKey, data, accountId, clock.now());
    if (kept) {
      saved.set(key, {data, length: text.length, isSpare: kept.isSpare});
      queryClient.setQueryData(queryKey, data, {updatedAt: 0});
    } else {
      await remove(key);
    }
  };

  return {
    restore: async () => {
      const keys = await storage.keys();
      await Promise.all(keys.filter(key => key.startsWith(prefix)).map(read));
    },
    save: queryKey => inTurn(() => write(queryKey)).catch(throwStorageError),
    close: () => {
      isOpen = false;
      return inTurn(async () => {});
    },
  };
};
