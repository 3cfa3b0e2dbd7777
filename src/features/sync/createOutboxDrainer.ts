import {MINUTE} from '@dosewren/domain';
import type {Clock} from '../../shared/ports/clock';
import {hasCode} from '../api/appError';
import type {Api} from '../api/createApi';
import type {Cache} from '../cache/createCache';
import type {Outbox} from '../outbox/createOutbox';
import {getOrderingKey, type OutboxEntry} from '../outbox/outboxEntry';
import {coalesced} from '../storage/serialQueue';
import {sendEntry} from './sendEntry';

export type OutboxDrainer = {
  /**
   * Sends the entries in order, and rejects if the server is unreachable or down.
   * An entry that fails while the server is up blocks only those of its own dose.
   */
  drain(): Promise<void>;
  /** Exponential backoff in milliseconds. Infinity when the outbox is empty. */
  getRetryDelay(): number;
};

type OutboxDrainerOptions = {
  api: Api;
  clock: Clock;
  cache: Cache;
  outbox: Outbox;
  /** Makes an unrelated request, and resolves to whether it succeeded. */
  probeServer: () => Promise<boolean>;
  onEntrySent: (entry: OutboxEntry) => void;
};

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE;

export const createOutboxDrainer = ({
  api,
  clock,
  cache,
  outbox,
  probeServer,
  onEntrySent,
}: OutboxDrainerOptions): OutboxDrainer => {
  let failedDrainCount = 0;

  const submitEntry = async (entry: OutboxEntry): Promise<void> => {
    const {patch, notice} = await sendEntry(api, clock, entry);
    if (patch) {
      await cache.applyPatch(entry.patientId, patch);
    }
    await outbox.remove(entry, notice);
    failedDrainCount = 0;
    onEntrySent(entry);
  };

  /** Resolves to false after a 5xx or a proxy's page from a server that is up. */
  const trySubmitEntry = async (entry: OutboxEntry): Promise<boolean> => {
    try {
      await submitEntry(entry);
      return true;
    } catch (error) {
      const isErrorReply =
        hasCode(error, 'internal') || hasCode(error, 'unavailable');
      if (isErrorReply && (await probeServer())) {
        return false;
      }
      throw error;
    }
  };

  const submitEntries = async (): Promise<void> => {
    const deferredKeys = new Set<string>();
    let entry = outbox.findNextEntry();
    while (entry) {
      // Two attempts, so that a transient failure does not reorder the entries.
      const isSent =
        (await trySubmitEntry(entry)) || (await trySubmitEntry(entry));
      if (!isSent) {
        deferredKeys.add(getOrderingKey(entry));
      }
      entry = outbox.findNextEntry(deferredKeys);
    }
  };

  return {
    drain: coalesced(() =>
      submitEntries().finally(() => {
        if (outbox.findNextEntry()) {
          failedDrainCount += 1;
        }
      }),
    ),

    getRetryDelay: () =>
      outbox.findNextEntry()
        ? Math.min(
            INITIAL_RETRY_DELAY_MS * 2 ** (failedDrainCount - 1),
            MAX_RETRY_DELAY_MS,
          )
        : Infinity,
  };
};
