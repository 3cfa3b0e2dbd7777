import {ACTIVITY_LENGTH, type Dose} from '@dosewren/domain';
import {sql} from 'drizzle-orm';
import type {DoseStore, DoseSummary, MarkedDose} from '../doseStore';
import type {Database} from './connection';
import {doses} from './schema/doses';
import {fieldsOf, orReplace, param, prepare, prepareInsert} from './statements';

const patientsDoses = sql`
  select ${fieldsOf(doses, doses.patientId)} from doses
  where doses.patient_id = ${param('patientId')}`;

const find = prepare<Dose>(
  'find_dose',
  sql`${patientsDoses} and id = ${param('id')}`,
);

const findAll = prepare<Dose>(
  'find_doses',
  sql`${patientsDoses} and id = any(${param('ids')})`,
);

const list = prepare<Dose>(
  'list_doses',
  sql`${patientsDoses}
        and local_date between ${param('from')} and ${param('to')}
        and medicine_id = coalesce(${param('medicineId')}, medicine_id)
      order by scheduled_at, id collate "C"`,
);

const listCurrent = prepare<Dose>(
  'list_current_doses',
  sql`${patientsDoses} and local_date >= ${param('from')}
      union all
      select distinct on (id) * from (
        (${patientsDoses} and state <> 'pending'
         order by coalesce(recorded_at, missed_at) desc
         limit ${sql.raw(String(ACTIVITY_LENGTH))})
        union all
        select taken.* from medicines, lateral (
          ${patientsDoses} and medicine_id = medicines.id and state = 'taken'
          order by taken_at desc limit 1
        ) taken
        where medicines.patient_id = ${param('patientId')}
          and medicines.status <> 'deleted'
      ) latest
      where "localDate" < ${param('from')}`,
);

const listSummaries = prepare<DoseSummary>(
  'list_dose_summaries',
  sql`select patient_id as "patientId", medicine_id as "medicineId", kind,
        local_date as "localDate", amount, state, missed_at as "missedAt"
      from unnest(${param('patientIds')}::text[], ${param('localDates')}::date[])
        as given(patient_id, local_date)
      join doses using (patient_id, local_date)`,
);

const addNew = prepareInsert('add', doses, sql`on conflict do nothing`);

const save = prepareInsert(
  'save',
  doses,
  orReplace(doses, [doses.patientId, doses.id]),
);

const remove = prepare(
  'remove_doses',
  sql`delete from doses
      where patient_id = ${param('patientId')} and id = any(${param('ids')})`,
);

const isOverdue = sql`state = 'pending' and missed_at <= ${param('now')}`;

const listOverduePatients = prepare<{id: string}>(
  'list_overdue_patients',
  sql`select distinct patient_id as id from (
        select patient_id from doses
        where ${isOverdue} and patient_id <> all(${param('excludedIds')})
        order by missed_at limit ${param('limit')}
      ) overdue`,
);

const isInBatch = sql`patient_id = any(${param('patientIds')}) and ${isOverdue}`;
const alertsWhenMissed = sql`(kind = 'scheduled' and not alerted)`;
const markedFields = sql`patient_id as "patientId", id, name, strength,
  scheduled_at as "scheduledAt", time_zone as "timeZone"`;

// Two updates, because `returning` cannot read the previous value of `alerted`.
const markMissed = prepare<MarkedDose>(
  'mark_doses_missed',
  sql`with alerting as (
        update doses set state = 'missed', alerted = true
        where ${isInBatch} and ${alertsWhenMissed}
        returning ${markedFields}, true as "isNewlyAlerted"
      ), silent as (
        update doses set state = 'missed'
        where ${isInBatch} and not ${alertsWhenMissed}
        returning ${markedFields}, false as "isNewlyAlerted"
      )
      select * from alerting union all select * from silent`,
);

export const createDoseStore = (db: Database): DoseStore => ({
  find: async (patientId, id) => (await find(db, {patientId, id}))[0],
  findAll: (patientId, ids) => findAll(db, {patientId, ids}),
  list: (patientId, {from, to, medicineId}) =>
    list(db, {patientId, from, to, medicineId}),
  listCurrent: (patientId, from) => listCurrent(db, {patientId, from}),
  listSummaries: days =>
    listSummaries(db, {
      patientIds: days.map(({patientId}) => patientId),
      localDates: days.map(({localDate}) => localDate),
    }),
  addNew: added => addNew(db, added),
  save: (patientId, saved) =>
    save(
      db,
      saved.map(dose => ({...dose, patientId})),
    ),
  remove: async (patientId, ids) => {
    if (ids.length > 0) {
      await remove(db, {patientId, ids});
    }
  },
  listOverduePatients: async (now, limit, excludedIds) =>
    (await listOverduePatients(db, {now, limit, excludedIds})).map(
      ({id}) => id,
    ),
  markMissed: (patientIds, now) => markMissed(db, {patientIds, now}),
});
