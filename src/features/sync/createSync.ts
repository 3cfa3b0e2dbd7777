import type {QueryClient} from '@tanstack/react-query';
import type {Unsubscribe} from '../../shared/ports/clock';
import type {Services} from '../../shared/ports/services';
import {AppError} from '../api/appError';
import type {Api} from '../api/createApi';
import type {Cache} from '../cache/createCache';
import {careCircleQuery, supportDeskQuery} from '../cache/queries';
import type {Outbox} from '../outbox/createOutbox';
import {coalesced} from '../storage/serialQueue';
import type {Store} from '../store/createStore';
import type {DeviceReport} from './createDeviceReport';
import {createOutboxDrainer} from './createOutboxDrainer';
import {homeChecked} from './syncSlice';

export type Sync = {
  /** Sends the outbox in order. Rejects if the server is unreachable or down. */
  drain(): Promise<void>;
  /** Drains, reads what has changed and plans the next run. Never rejects. */
  run(): Promise<void>;
  /** Reads one patient's snapshot. Never rejects. */
  readHome(patientId: string): Promise<void>;
  stop(): void;
};

type SyncOptions = {
  services: Pick<Services, 'clock' | 'network' | 'lifecycle'>;
  api: Api;
  store: Store;
  queryClient: QueryClient;
  cache: Cache;
  outbox: Outbox;
  device: DeviceReport;
  accountId: string;
};

const POLL_MS = 30_000;

/** An `AppError` is an everyday failure, which the next run tries again. */
export const warnIfUnexpected = (error: unknown): void => {
  if (!(error instanceof AppError)) {
    console.warn(error);
  }
};

const ignore = (): void => {};

export const createSync = ({
  services: {clock, network, lifecycle},
  api,
  store,
  queryClient,
  cache,
  outbox,
  device,
  accountId,
}: SyncOptions): Sync => {
  const homeReaders = new Map<string, () => Promise<void>>();
  /** Patients whose snapshots an action has left out of date. */
  const touched = new Set<string>();
  let cancelNextRun: Unsubscribe | undefined;
  let isStopped = false;

  const isActive = (): boolean =>
    !isStopped && store.getState().session.status === 'signedIn';

  const {drain, getRetryDelay} = createOutboxDrainer({
    api,
    clock,
    cache,
    outbox,
    probeServer: async () => {
      await readHome(accountId);
      return store.getState().sync.failures[accountId] === null;
    },
    onEntrySent: entry => touched.add(entry.patientId),
  });

  const fetchHome = async (patientId: string): Promise<void> => {
    if (!isActive()) {
      return;
    }
    const held = cache.home(patientId);
    let failure = null;
    try {
      const snapshot = await api.call('getHome', {
        params: {patientId},
        query: {revision: held?.snapshot.revision},
      });
      if (snapshot) {
        cache.putSnapshot(snapshot, held);
      }
    } catch (error) {
      warnIfUnexpected(error);
      failure = error instanceof AppError ? error.code : ('internal' as const);
    }
    if (isActive()) {
      store.dispatch(homeChecked({patientId, failure}));
    }
  };

  const readHome = (patientId: string): Promise<void> => {
    const read =
      homeReaders.get(patientId) ?? coalesced(() => fetchHome(patientId));
    homeReaders.set(patientId, read);
    return read();
  };

  /** A failed query keeps its own error, for the screen that shows it. */
  const readForScreens = (): Promise<unknown> =>
    Promise.all([
      // Read ahead of need, so that Support has its hours when offline.
      queryClient
        .query({...supportDeskQuery(api), staleTime: 'static'})
        .catch(ignore),
      queryClient.refetchQueries(
        {type: 'active', predicate: ({state}) => state.status === 'error'},
        {cancelRefetch: false},
      ),
    ]);

  const readChanges = coalesced(async () => {
    if (!isActive()) {
      return;
    }
    const isOnScreen = lifecycle.isForeground();
    const shown = isOnScreen ? store.getState().selectedPatientId : null;
    const patientIds = new Set([
      accountId,
      shown ?? accountId,
      ...[...touched].filter(cache.home),
    ]);
    touched.clear();
    // Not awaited: an unresponsive push provider must not block the sync.
    device.sendPushToken().catch(warnIfUnexpected);
    await Promise.all([
      ...[...patientIds].map(readHome),
      // The care circle also reveals an ended link, whose cached data must be evicted.
      (isOnScreen || cache.careCircle()?.patients.length) &&
        queryClient.query(careCircleQuery(api)).catch(ignore),
      isOnScreen && readForScreens(),
    ]);
    await device.sendLocale().catch(warnIfUnexpected);
  });

  /** The app may have left the foreground since the timer was set. */
  const runIfNeeded = (): void => {
    if (lifecycle.isForeground() || outbox.findNextEntry()) {
      void runSync();
    }
  };

  const scheduleNextRun = (): void => {
    cancelNextRun?.();
    const delay = Math.min(
      getRetryDelay(),
      lifecycle.isForeground() ? POLL_MS : Infinity,
    );
    // Offline, the reconnection starts the next run.
    if (isActive() && network.isOnline() && delay < Infinity) {
      cancelNextRun = clock.after(delay, runIfNeeded);
    }
  };

  const runSync = async (): Promise<void> => {
    if (isActive()) {
      await drain().catch(warnIfUnexpected);
      await readChanges();
      scheduleNextRun();
    }
  };

  return {
    drain,
    run: runSync,
    readHome,
    stop: () => {
      isStopped = true;
      cancelNextRun?.();
    },
  };
};
