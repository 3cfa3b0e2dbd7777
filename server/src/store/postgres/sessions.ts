import {eq, lte, or, sql, type SQL} from 'drizzle-orm';
import type {Caller, Session, SessionStore} from '../sessionStore';
import type {Database} from './connection';
import {sessions} from './schema/accounts';
import {param, prepare} from './statements';

const findCaller = prepare<Caller>(
  'find_caller',
  sql`select sessions.id as "sessionId", account_id as "accountId",
        case when patients.id is not null then json_build_object(
          'id', patients.id, 'timeZone', time_zone, 'revision', revision,
          'syncedAt', synced_at, 'syncedRevision', synced_revision
        ) end as patient,
        case when patients.id <> account_id then (
          select can_record from care_links
          where patient_id = patients.id and caretaker_id = account_id
            and status = 'active'
        ) end as "canRecord"
      from sessions left join patients
        on patients.id = coalesce(${param('patientId')}, account_id)
      where token_hash = ${param('tokenHash')}
        and token_expires_at > ${param('now')}`,
);

export const createSessionStore = (db: Database): SessionStore => {
  const update = async (which: SQL, changes: Partial<Session>) => {
    await db.update(sessions).set(changes).where(which);
  };
  const remove = async (which: SQL) => {
    await db.delete(sessions).where(which);
  };
  return {
    add: async session => {
      await db.insert(sessions).values(session);
    },
    findCaller: async (tokenHash, patientId, now) =>
      (await findCaller(db, {tokenHash, patientId, now}))[0],
    lockByRefreshHash: async hash => {
      const [session] = await db
        .select()
        .from(sessions)
        .where(
          or(
            eq(sessions.refreshHash, hash),
            eq(sessions.previousRefreshHash, hash),
          ),
        )
        .for('update');
      return session;
    },
    setKeys: (id, keys) => update(eq(sessions.id, id), keys),
    setPushToken: (id, pushToken) => update(eq(sessions.id, id), {pushToken}),
    releasePushToken: pushToken =>
      update(eq(sessions.pushToken, pushToken), {pushToken: null}),
    remove: id => remove(eq(sessions.id, id)),
    removeExpired: now => remove(lte(sessions.expiresAt, now)),
  };
};
