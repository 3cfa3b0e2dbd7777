import {MINUTE, type Instant} from '@dosewren/domain';
import {trySendMail, trySendPush} from '../alerts/channels';
import {
  prepareDeliveries,
  type Delivery,
  type Envelope,
} from '../alerts/deliveries';
import type {Dependencies} from '../dependencies';
import type {
  AttemptResult,
  FinishedAttempt,
  StoredAlert,
} from '../store/alertStore';
import {waitWithTimeout} from '../waitWithTimeout';

export const ALERTS_PER_BATCH = 50;
/** How long a batch can delay the next claim. Its slower sends go on meanwhile. */
const MAX_BATCH_WAIT_MS = 1_000;
/** Must exceed the sum of `SEND_TIMEOUTS`. */
export const LEASE_DURATION = MINUTE;

const MAIL_FALLBACK_DELAY = 5 * MINUTE;
const FIRST_RETRY_DELAY = MINUTE / 2;
const MAX_RETRY_DELAY = 15 * MINUTE;
/** About 24 hours of retries. */
const MAX_ATTEMPTS = 100;

const sendAlert = async (
  dependencies: Dependencies,
  alert: StoredAlert,
  envelope: Envelope,
): Promise<boolean> => {
  const {clock, pushSender} = dependencies;
  const hasPushToken = envelope.contact.pushTokens.length > 0;
  if (!hasPushToken && alert.personId === alert.recipientId) {
    // A phone without push shows its owner's notices as local notifications.
    return true;
  }
  if (!hasPushToken || !pushSender) {
    return trySendMail(dependencies, envelope);
  }
  if (await trySendPush({...dependencies, pushSender}, envelope)) {
    return true;
  }
  const isMailDue = clock.now() >= alert.queuedAt + MAIL_FALLBACK_DELAY;
  return isMailDue && trySendMail(dependencies, envelope);
};

/** Exponential back-off, with one attempt at the time the mail fallback opens. */
const getRetryTime = (
  {attemptCount, queuedAt}: StoredAlert,
  now: Instant,
): Instant => {
  const delay = FIRST_RETRY_DELAY * 2 ** (attemptCount - 1);
  const retryAt = now + Math.min(delay, MAX_RETRY_DELAY);
  const mailAt = queuedAt + MAIL_FALLBACK_DELAY;
  return mailAt > now ? Math.min(retryAt, mailAt) : retryAt;
};

const attemptDelivery = async (
  dependencies: Dependencies,
  {alert, createEnvelope}: Delivery,
): Promise<AttemptResult> => {
  const {clock, logger} = dependencies;
  try {
    const envelope = createEnvelope();
    if (!envelope) {
      return {wasSent: false, nextAttemptAt: null};
    }
    if (await sendAlert(dependencies, alert, envelope)) {
      return {wasSent: true, nextAttemptAt: null};
    }
  } catch (err) {
    logger.error({err, alertId: alert.id}, 'Sending an alert failed');
  }
  if (alert.attemptCount >= MAX_ATTEMPTS) {
    logger.error({alertId: alert.id}, 'An alert reached its retry limit');
    return {wasSent: false, nextAttemptAt: null};
  }
  return {wasSent: false, nextAttemptAt: getRetryTime(alert, clock.now())};
};

/**
 * Stores each result without waiting for slower sends. Results that arrive
 * together share one write, so a batch uses one pool connection at a time.
 * Never rejects: an alert whose result is not stored is due when its lease ends.
 */
const deliverBatch = async (
  dependencies: Dependencies,
  deliveries: Delivery[],
): Promise<void> => {
  const {store, clock, logger} = dependencies;
  const unsavedAttempts: FinishedAttempt[] = [];
  const saveAttempts = (): Promise<void> =>
    store.alerts
      .finishAttempts(unsavedAttempts.splice(0), clock.now())
      .catch(err => logger.error({err, job: 'deliverAlerts'}, 'A job failed'));
  let lastWrite = Promise.resolve();

  await Promise.all(
    deliveries.map(async delivery => {
      const result = await attemptDelivery(dependencies, delivery);
      for (const {id, updatedAt} of delivery.claimed) {
        unsavedAttempts.push({id, updatedAt, ...result});
      }
      lastWrite = lastWrite.then(saveAttempts);
      await lastWrite;
    }),
  );
};

/**
 * Sends alerts until none is due or `signal` aborts. It holds no lock and no
 * connection while sending: if this process dies, its leases expire and another
 * worker claims those alerts. So an alert is sent at least once.
 */
export const deliverAlerts = async (
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> => {
  const {store, clock} = dependencies;
  const activeBatches = new Set<Promise<unknown>>();
  try {
    while (!signal?.aborted) {
      const now = clock.now();
      const isIdle = activeBatches.size === 0;
      const claimedAlerts = await store.alerts.claimDue(
        now,
        now + LEASE_DURATION,
        ALERTS_PER_BATCH,
      );
      if (claimedAlerts.length > 0) {
        const deliveries = await prepareDeliveries(store, claimedAlerts);
        const batch: Promise<unknown> = deliverBatch(
          dependencies,
          deliveries,
        ).then(() => activeBatches.delete(batch));
        activeBatches.add(batch);
        await waitWithTimeout(batch, MAX_BATCH_WAIT_MS);
      } else if (isIdle) {
        return;
      } else {
        await waitWithTimeout(Promise.all(activeBatches), MAX_BATCH_WAIT_MS);
      }
    }
  } finally {
    await Promise.all(activeBatches);
  }
};
