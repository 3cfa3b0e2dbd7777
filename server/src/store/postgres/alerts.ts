import {sql, type SQL} from 'drizzle-orm';
import type {AlertStore, MissedDosesContent, StoredAlert} from '../alertStore';
import type {Database} from './connection';
import {alerts, isLowPriority} from './schema/alerts';
import {
  fieldsOf,
  orReplace,
  param,
  prepare,
  prepareInsert,
  prepareUncached,
} from './statements';

const FIRST_PAGE_CURSOR = {updatedAt: Number.MAX_SAFE_INTEGER, id: ''};

/** Every statement that waits for several alerts locks them by id, to avoid deadlocks. */
export const lockAlertIds = (condition: SQL): SQL =>
  sql`select id from alerts where ${condition} order by id for update`;

const add = prepareInsert('add', alerts);

const save = prepareInsert('save', alerts, orReplace(alerts, [alerts.id]));

const list = prepare<StoredAlert>(
  'list_alerts',
  sql`select ${fieldsOf(alerts)} from alerts
      where recipient_id = ${param('recipientId')}
        and (updated_at, id collate "C") < (${param('updatedAt')}, ${param('id')})
      order by updated_at desc, id collate "C" desc limit ${param('limit')}`,
);

const countUnread = prepare<{count: number}>(
  'count_unread_alerts',
  sql`select count(*) from alerts
      where recipient_id = ${param('recipientId')} and not is_read`,
);

const isGivenVersion = sql`recipient_id = ${param('recipientId')}
  and (id, updated_at) in (
    select * from unnest(${param('ids')}::text[], ${param('updateTimes')}::bigint[])
  )`;

const markRead = prepare(
  'mark_alerts_read',
  sql`update alerts set is_read = true
      where id = any(array(${lockAlertIds(isGivenVersion)}))`,
);

const lockByDose = prepare<StoredAlert<MissedDosesContent>>(
  'lock_alerts_by_dose',
  sql`select ${fieldsOf(alerts)} from alerts
      where person_id = ${param('patientId')} and content @> ${param('pattern')}
      order by id for update`,
);

const claimDue = prepareUncached<StoredAlert>(
  sql`update alerts set next_attempt_at = ${param('leaseEndsAt')},
        attempt_count = attempt_count + 1
      where id = any(array(
        select id from alerts where next_attempt_at <= ${param('now')}
        order by ${isLowPriority}, next_attempt_at limit ${param('limit')}
        for update skip locked
      ))
      returning ${fieldsOf(alerts)}`,
);

const finishAttempts = prepareUncached(
  sql`with attempts as (
        select given.* from json_to_recordset(${param('attempts')})
          as given(id text, "updatedAt" bigint, "wasSent" boolean, "nextAttemptAt" bigint)
        join alerts using (id) order by id for update of alerts
      )
      update alerts set was_sent = was_sent or "wasSent",
        next_attempt_at = case when updated_at = "updatedAt"
          then "nextAttemptAt" else ${param('now')} end
      from attempts where alerts.id = attempts.id`,
);

const isAboutPerson = sql`recipient_id = ${param('recipientId')}
  and person_id = ${param('personId')}
  and content->>'kind' = any(${param('kinds')})`;

const removeByPerson = prepare(
  'remove_alerts_by_person',
  sql`delete from alerts where id = any(array(${lockAlertIds(isAboutPerson)}))`,
);

const removeUpdatedBefore = prepare(
  'remove_old_alerts',
  sql`delete from alerts where updated_at < ${param('instant')}`,
);

export const createAlertStore = (db: Database): AlertStore => ({
  add: added => add(db, added),
  save: saved => save(db, saved),
  list: (recipientId, cursor, limit) =>
    list(db, {recipientId, ...(cursor ?? FIRST_PAGE_CURSOR), limit}),
  countUnread: async recipientId =>
    (await countUnread(db, {recipientId}))[0]?.count ?? 0,
  markRead: async (recipientId, versions) => {
    await markRead(db, {
      recipientId,
      ids: versions.map(({id}) => id),
      updateTimes: versions.map(({updatedAt}) => updatedAt),
    });
  },
  lockByDose: (patientId, doseId) =>
    lockByDose(db, {patientId, pattern: {doses: [{id: doseId}]}}),
  claimDue: (now, leaseEndsAt, limit) =>
    claimDue(db, {now, leaseEndsAt, limit}),
  finishAttempts: async (attempts, now) => {
    if (attempts.length > 0) {
      await finishAttempts(db, {attempts: JSON.stringify(attempts), now});
    }
  },
  removeByPerson: async (recipientId, personId, kinds) => {
    await removeByPerson(db, {recipientId, personId, kinds});
  },
  removeUpdatedBefore: async instant => {
    await removeUpdatedBefore(db, {instant});
  },
});
