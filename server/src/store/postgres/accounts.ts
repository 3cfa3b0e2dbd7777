import {eq} from 'drizzle-orm';
import type {AccountStore} from '../accountStore';
import type {Database} from './connection';
import {accounts} from './schema/accounts';

export const accountsIn = (db: Database): AccountStore => ({
  find: async id =>
    (await db.select().from(accounts).where(eq(accounts.id, id)))[0],
  findOrAdd: async account => {
    const [stored = account] = await db
      .insert(accounts)
      .values(account)
      .onConflictDoUpdate({target: accounts.email, set: {email: account.email}})
      .returning();
    return stored;
  },
  remove: async id => {
    await db.delete(accounts).where(eq(accounts.id, id));
  },
});
