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

  const takeOut = ({action}: OutboxEntry, notice: Notice | null): void => {
    store.dispatch(entryRemoved({clientId: action.clientId, notice}));
  };

  return {
    restore: async () => {
      const text = await storage.get(key);
      if (text !== null) {
        store.dispatch(outboxRestored(format.decode(text) ?? DAMAGED));
        onDisk = store.getState().outbox;
      }
    },

    add: entries => {
      store.dispatch(entriesAdded(entries));
      return inTurn(async () => {
        // An earlier tap's write may have carried these too.
        if (!entries.every(entry => onDisk.entries.includes(entry))) {
          await write().catch((error: unknown) => {
            entries.forEach(entry => takeOut(entry, null));
            throw error;
          });
        }
      });
    },

    next: () => {
      const [oldest] = stateAtClose ? [] : store.getState().outbox.entries;
      return oldest && onDisk.entries.includes(oldest) ? oldest : undefined;
    },

    remove: (entry, notice) => {
      takeOut(entry, notice);
      return inTurn(write);
    },

    dismissNotice: id => {
      store.dispatch(noticeDismissed(id));
      return inTurn(write);
    },

    close: () => {
      stateAtClose = store.getState().outbox;
      return inTurn(async () => {});
    },
  };
};
