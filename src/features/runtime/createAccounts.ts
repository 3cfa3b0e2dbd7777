import type {QueryClient} from '@tanstack/react-query';
import type {Services} from '../../shared/ports/services';
import {AppError} from '../api/appError';
import type {Api} from '../api/createApi';
import {createCache, type Cache} from '../cache/createCache';
import {watchQueryData} from '../cache/createQueryClient';
import type {Localisation} from '../localisation/createLocalisation';
import {createOutbox, type Outbox} from '../outbox/createOutbox';
import {getOutboxKeyPrefix} from '../outbox/createOutboxDisk';
import {accountClosed} from '../session/sessionSlice';
import {ownerOfKey} from '../storage/keys';
import type {Store} from '../store/createStore';
import {
  createClockSamples,
  type ClockSamples,
} from '../sync/createClockSamples';
import {createDeviceReport} from '../sync/createDeviceReport';
import {createSync, type Sync} from '../sync/createSync';
import {resolveSelectedPatient} from '../view/resolveSelectedPatient';

/** Made anew for each account, so that late work of one never reaches the next. */
export type OpenAccount = {
  id: string;
  cache: Cache;
  outbox: Outbox;
  sync: Sync;
  clockSamples: ClockSamples;
};

/** The data on this phone, of which one account's is open at a time. */
export type Accounts = {
  current(): OpenAccount | undefined;
  /** Throws `unauthenticated` when none is open. */
  require(): OpenAccount;
  /** Reads an account's data from disk, unless it is open already. */
  open(accountId: string): Promise<void>;
  /** Stops all work for the open account, and clears its in-memory state. */
  close(): Promise<void>;
  /** Deletes the stored data of closed accounts. Keeps their outboxes, except that of `discarding`. */
  removeLeftovers(discarding?: string): Promise<void>;
};

type AccountsOptions = {
  services: Services;
  api: Api;
  store: Store;
  queryClient: QueryClient;
  localisation: Localisation;
  clearReminders: () => Promise<void>;
  selectPatient: (patientId: string) => void;
};

export const createAccounts = (options: AccountsOptions): Accounts => {
  const {services, store, queryClient, clearReminders, selectPatient} = options;
  const {storage, push} = services;
  let current: OpenAccount | undefined;

  const checkSelection = (): void => {
    const selected = store.getState().selectedPatientId;
    const patientId =
      current && resolveSelectedPatient(selected, current.cache, current.id);
    if (patientId && patientId !== selected) {
      selectPatient(patientId);
    }
  };
  watchQueryData(queryClient, checkSelection);

  return {
    current: () => current,

    require: () => {
      if (!current) {
        throw new AppError('unauthenticated');
      }
      return current;
    },

    open: async accountId => {
      if (current?.id === accountId) {
        return;
      }
      const cache = createCache(services, queryClient, accountId);
      const outbox = createOutbox(storage, store, accountId);
      const device = createDeviceReport({...options, cache, accountId});
      const sync = createSync({...options, cache, outbox, device, accountId});
      const clockSamples = createClockSamples(storage, accountId);
      await Promise.all([
        outbox.restore(),
        device.restore(),
        clockSamples.restore(),
      ]);
      await cache.restore();
      current = {id: accountId, cache, outbox, sync, clockSamples};
      checkSelection();
    },

    close: async () => {
      if (!current) {
        return;
      }
      const {cache, outbox, sync} = current;
      current = undefined;
      sync.stop();
      const closing = Promise.all([outbox.close(), cache.close()]);
      store.dispatch(accountClosed());
      await closing;
    },

    removeLeftovers: async discarding => {
      const listLeftoverKeys = async (): Promise<string[]> =>
        (await storage.keys()).filter(key => {
          const owner = ownerOfKey(key);
          return (
            owner &&
            owner !== current?.id &&
            (owner === discarding || !key.startsWith(getOutboxKeyPrefix(owner)))
          );
        });
      if ((await listLeftoverKeys()).length === 0) {
        return;
      }
      // The keys go last, so a kill in between leaves a sign of unfinished work.
      if (!current) {
        push?.unregister().catch(console.warn);
        await clearReminders();
      }
      await storage.remove(await listLeftoverKeys());
    },
  };
};
