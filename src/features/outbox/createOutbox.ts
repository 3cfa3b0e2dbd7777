import type {UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../../shared/ports/storage';
import {createSerialQueue} from '../storage/serialQueue';
import type {Store} from '../store/createStore';
import {createOutboxDisk} from './createOutboxDisk';
import type {Notice} from './notices';
import {getOrderingKey, type OutboxEntry} from './outboxEntry';
import {
  entriesAdded,
  entryRemoved,
  noticeDismissed,
  outboxRestored,
} from './outboxSlice';

/** One account's unconfirmed taps. Each change resolves once it is on disk. */
export type Outbox = {
  restore(): Promise<void>;
  /** Updates the store at once. If the write fails, reverts it and rejects. */
  add(entries: OutboxEntry[]): Promise<void>;
  /** The oldest entry on disk whose ordering key is not in `excludedKeys`. */
  findNextEntry(excludedKeys?: ReadonlySet<string>): OutboxEntry | undefined;
  remove(entry: OutboxEntry, notice: Notice | null): Promise<void>;
  dismissNotice(id: string): Promise<void>;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
};

export const createOutbox = (
  storage: KeyValueStorage,
  store: Store,
  accountId: string,
): Outbox => {
  const disk = createOutboxDisk(storage, accountId);
  const enqueueWrite = createSerialQueue();
  let isClosed = false;

  /** After `close` the store belongs to the next account. */
  const dispatchIfOpen = (action: UnknownAction): void => {
    if (!isClosed) {
      store.dispatch(action);
    }
  };

  const writeThenDispatch = async (
    write: () => Promise<void>,
    action: UnknownAction,
  ): Promise<void> => {
    if (!isClosed) {
      await enqueueWrite(write);
      dispatchIfOpen(action);
    }
  };

  return {
    restore: async () => dispatchIfOpen(outboxRestored(await disk.readState())),

    add: async entries => {
      dispatchIfOpen(entriesAdded(entries));
      try {
        await enqueueWrite(() => disk.addEntries(entries));
      } catch (error) {
        entries.forEach(entry =>
          dispatchIfOpen(entryRemoved({entry, notice: null})),
        );
        throw error;
      }
    },

    findNextEntry: excludedKeys =>
      (isClosed ? [] : store.getState().outbox.entries).find(
        entry =>
          disk.hasEntry(entry) && !excludedKeys?.has(getOrderingKey(entry)),
      ),

    remove: (entry, notice) =>
      writeThenDispatch(
        () => disk.replaceEntry(entry, notice),
        entryRemoved({entry, notice}),
      ),

    dismissNotice: id =>
      writeThenDispatch(() => disk.removeNotice(id), noticeDismissed(id)),

    close: () => {
      isClosed = true;
      return enqueueWrite(async () => {});
    },
  };
};
