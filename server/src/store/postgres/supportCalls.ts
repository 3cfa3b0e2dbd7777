import {eq, getTableColumns} from 'drizzle-orm';
import type {SupportCallStore} from '../supportCallStore';
import type {Database} from './connection';
import {supportCalls} from './schema/accounts';

const {accountId: owner, ...fields} = getTableColumns(supportCalls);

export const createSupportCallStore = (db: Database): SupportCallStore => ({
  addNew: async (accountId, call) => {
    await db
      .insert(supportCalls)
      .values({...call, accountId})
      .onConflictDoNothing();
  },
  list: async accountId =>
    db
      .select(fields)
      .from(supportCalls)
      .where(eq(owner, accountId))
      .orderBy(supportCalls.startedAt),
});
