import {eq, sql} from 'drizzle-orm';
import type {AccountStore, Contact} from '../accountStore';
import {lockAlertIds} from './alerts';
import type {Database} from './connection';
import {accounts} from './schema/accounts';
import {param, prepare} from './statements';

const listContacts = prepare<Contact>(
  'list_contacts',
  sql`select id, email, array(
        select push_token from sessions
        where account_id = accounts.id and push_token is not null
      ) as "pushTokens"
      from accounts where id = any(${param('ids')})`,
);

export const createAccountStore = (db: Database): AccountStore => ({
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
  listContacts: ids => listContacts(db, {ids}),
  remove: async id => {
    // The cascade would lock these rows in no particular order.
    await db.execute(lockAlertIds(sql`${id} in (recipient_id, person_id)`));
    await db.delete(accounts).where(eq(accounts.id, id));
  },
});
