import type {KeyValueStorage} from '../../shared/ports/storage';
import {accountKey} from '../storage/keys';
import {coalesced, createSerialQueue} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import {emptyMemory, type ReminderMemory} from './memory';

export type StoredMemory = {
  get(): ReminderMemory;
  /** The change holds even if the disk refuses it, and the next one saves both. */
  update(change: (memory: ReminderMemory) => ReminderMemory): Promise<void>;
};

export type MemoryStore = {
  /** Rejects while the disk cannot be read. */
  open(accountId: string): Promise<StoredMemory>;
  forget(): void;
};

const format = storedFormat<ReminderMemory>();

const loadMemory = async (
  storage: KeyValueStorage,
  key: string,
): Promise<StoredMemory> => {
  let savedText = (await storage.get(key)) ?? format.encode(emptyMemory);
  let memory = format.decode(savedText) ?? emptyMemory;
  let savedMemory = memory;
  const save = coalesced(async () => {
    const latest = memory;
    const text = latest === savedMemory ? savedText : format.encode(latest);
    if (text !== savedText) {
      await storage.set(key, text);
      savedText = text;
    }
    savedMemory = latest;
  });
  return {
    get: () => memory,
    update: change => {
      memory = change(memory);
      return save().catch(console.warn);
    },
  };
};

export const createMemoryStore = (storage: KeyValueStorage): MemoryStore => {
  const opened = new Map<string, StoredMemory>();
  const inTurn = createSerialQueue();
  return {
    open: accountId =>
      inTurn(async () => {
        const memory =
          opened.get(accountId) ??
          (await loadMemory(storage, accountKey(accountId, 'reminders')));
        opened.set(accountId, memory);
        return memory;
      }),
    forget: () => opened.clear(),
  };
};
