import {Refusal} from '@dosewren/domain';
import type {Context} from './context';
import {hashOf} from './secrets';

export type RateLimit = {name: string; most: number; per: number};

export const tooManyRequests = (): Refusal =>
  new Refusal('rate_limited', 'Too many tries. Wait, then try again.');

/**
 * Counts an attempt by a mail address, account id or network address. It is
 * counted in the store, so the limit holds across copies of the server. Call
 * it outside a transaction.
 */
export const countAttempt = async (
  {store, now}: Context,
  {name, most, per}: RateLimit,
  subject: string,
): Promise<void> => {
  const window = {name, subject: hashOf(subject), endsAt: now + per};
  if ((await store.rateLimits.count(window, now)) > most) {
    throw tooManyRequests();
  }
};
