import {eq, lte} from 'drizzle-orm';
import type {InviteStore} from '../inviteStore';
import type {Database} from './connection';
import {invites} from './schema/care';

export const createInviteStore = (db: Database): InviteStore => ({
  find: async codeHash =>
    (await db.select().from(invites).where(eq(invites.codeHash, codeHash)))[0],
  addNew: async invite => {
    const {rowCount} = await db
      .insert(invites)
      .values(invite)
      .onConflictDoNothing();
    return rowCount === 1;
  },
  markUsed: async (codeHash, usedBy) => {
    await db
      .update(invites)
      .set({usedBy})
      .where(eq(invites.codeHash, codeHash));
  },
  removeExpired: async now => {
    await db.delete(invites).where(lte(invites.expiresAt, now));
  },
});
