import {eq, lte, sql} from 'drizzle-orm';
import type {SignInCodeStore} from '../signInCodeStore';
import type {Database} from './connection';
import {signInCodes} from './schema/accounts';

export const createSignInCodeStore = (db: Database): SignInCodeStore => ({
  save: async code => {
    await db
      .insert(signInCodes)
      .values(code)
      .onConflictDoUpdate({target: signInCodes.emailHash, set: code});
  },
  countTry: async emailHash => {
    const [code] = await db
      .update(signInCodes)
      .set({tries: sql`${signInCodes.tries} + 1`})
      .where(eq(signInCodes.emailHash, emailHash))
      .returning();
    return code;
  },
  remove: async emailHash => {
    const {rowCount} = await db
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, emailHash));
    return rowCount === 1;
  },
  removeExpired: async now => {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  },
});
