import type {Instant} from '@dosewren/domain';

export type RateWindow = {subject: string; name: string; endsAt: Instant};

export type RateLimitStore = {
  /**
   * Adds one to the subject's open window of that name, or else opens this
   * one. Gives the count.
   */
  count(window: RateWindow, now: Instant): Promise<number>;
  remove(subjects: string[]): Promise<void>;
  removeExpired(now: Instant): Promise<void>;
};
