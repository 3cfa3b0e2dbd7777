import type {Context} from '../services/context';

export const sweepExpired = async ({store, now}: Context): Promise<void> => {
  await store.signInCodes.removeExpired(now);
  await store.sessions.removeExpired(now);
  await store.rateLimits.removeExpired(now);
};
