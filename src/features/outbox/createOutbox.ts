import type {UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../../shared/ports/storage';
import {throwStorageError} from '../api/appError';
import {accountKey} from '../storage/keys';
import {createSerialQueue} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import type {Store} from '../store/createStore';
import type {Notice} from './notices';
import type {OutboxEntry} from './outboxEntry';
import {
  entriesAdded,
  entryRemoved,
  noticeDismissed,
  outboxRestored,
  outboxSlice,
  type OutboxState,
} from './outboxSlice';

/** One account's unconfirmed taps. Each change resolves once it is on disk. */
export type Outbox = {
  restore(): Promise<void>;
  /** Shows at once. If the disk refuses, it is taken back and this rejects. */
  add(entries: OutboxEntry[]): Promise<void>;
  /** The oldest entry, once it is on disk. */
  next(): OutboxEntry | undefined;
  remove(entry: OutboxEntry, notice: Notice | null): Promise<void>;
  dismissNotice(id: string): Promise<void>;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
};

export const outboxKey = (accountId: string): string =>
  accountKey(accountId, 'outbox');

const format = storedFormat<OutboxState>();

const DAMAGED: OutboxState = {
  entries: [],
  notices: [{id: 'outboxDamaged', kind: 'outboxDamaged'}],
};

export const createOutbox = (
  storage: KeyValueStorage,
  store: Store,
  accountId: string,
): Outbox => {
  const key = outboxKey(accountId);
  const inTurn = createSerialQueue();
  let onDisk = store.getState().outbox;
  /** The store moves on to the next account, while our last writes may still be queued. */
  let stateAtClose: OutboxState | undefined;

  const write = async (): Promise<void> => {
    const state = stateAtClose ?? store.getState().outbox;
    if (state !== onDisk) {
      await storage.set(key, format.encode(state)).catch(throwStorageError);
      onDisk = state;
    }
  };

  const change = async (action: UnknownAction): Promise<void> => {
    if (!stateAtClose) {
      store.dispatch(action);
      await inTurn(write);
    }
  };

  return {
    restore: async () => {
      const text = await storage.get(key);
      const stored =
        text === null ? outboxSlice.getInitialState() : format.decode(text);
      store.dispatch(outboxRestored(stored ?? DAMAGED));
      onDisk = store.getState().outbox;
    },

    add: entries => {
      store.dispatch(entriesAdded(entries));
      return inTurn(async () => {
        // An earlier tap's write may have carried these too.
        if (!entries.every(entry => onDisk.entries.includes(entry))) {
          await write().catch((error: unknown) => {
            entries.forEach(entry =>
              store.dispatch(entryRemoved({entry, notice: null})),
            );
            throw error;
          });
        }
      });
    },

    next: () => {
      const [oldest] = stateAtClose ? [] : store.getState().outbox.entries;
      return oldest && onDisk.entries.includes(oldest) ? oldest : undefined;
    },

    remove: (entry, notice) => change(entryRemoved({entry, notice})),

    dismissNotice: id => change(noticeDismissed(id)),

    close: () => {
      stateAtClose = store.getState().outbox;
      return inTurn(async () => {});
    },
  };
};
