import {inArray, lte, sql} from 'drizzle-orm';
import type {RateLimitStore} from '../rateLimitStore';
import type {Database} from './connection';
import {rateLimits} from './schema/accounts';

export const createRateLimitStore = (db: Database): RateLimitStore => ({
  count: async (window, now) => {
    const opened = {...window, count: 1};
    const hasEnded = lte(rateLimits.endsAt, now);
    const [counted = opened] = await db
      .insert(rateLimits)
      .values(opened)
      .onConflictDoUpdate({
        target: [rateLimits.subject, rateLimits.name],
        set: {
          count: sql`case when ${hasEnded} then 1 else ${rateLimits.count} + 1 end`,
          endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateLimits.endsAt} end`,
        },
      })
      .returning();
    return counted.count;
  },
  remove: async subjects => {
    await db.delete(rateLimits).where(inArray(rateLimits.subject, subjects));
  },
  removeExpired: async now => {
    await db.delete(rateLimits).where(lte(rateLimits.endsAt, now));
  },
});
