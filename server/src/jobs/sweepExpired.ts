import {DAY} from '@dosewren/domain';
import type {Context} from '../services/context';

const ALERT_RETENTION = 30 * DAY;

export const sweepExpired = async ({store, now}: Context): Promise<void> => {
  await store.signInCodes.removeExpired(now);
  await store.sessions.removeExpired(now);
  await store.rateLimits.removeExpired(now);
  await store.invites.removeExpired(now);
  await store.alerts.removeUpdatedBefore(now - ALERT_RETENTION);
};
