import type {Dose, StockChange} from '@dosewren/domain';
import {eq, or, sql} from 'drizzle-orm';
import type {
  AsNeededUse,
  DateDoseCount,
  DoseLogEntry,
  ExportStore,
  MedicineDoseCount,
} from '../exportStore';
import type {Database} from './connection';
import {careLinks} from './schema/care';
import {doses} from './schema/doses';
import {stockChanges} from './schema/medicines';
import {fieldsOf, param, prepare} from './statements';

const dosesInPeriod = sql`
  doses where patient_id = ${param('patientId')}
    and local_date between ${param('from')} and ${param('to')}
    and medicine_id = coalesce(${param('medicineId')}, medicine_id)`;

const currentState = sql`
  case when state = 'pending' and missed_at <= ${param('now')}
    then 'missed' else state end`;

const isLate = sql`(kind <> 'asNeeded' and taken_at > grace_ends_at) is true`;

const listDoseLogEntries = prepare<DoseLogEntry>(
  'list_dose_log_entries',
  sql`select kind, name, strength, unit, amount, local_date as "localDate",
        time_zone as "timeZone", scheduled_at as "scheduledAt",
        ${currentState} as state, recorded_at as "recordedAt",
        taken_at as "takenAt", taken_amount as "takenAmount",
        ${isLate} as "isLate", recorded_by->>'name' as "recorderName"
      from ${dosesInPeriod} order by local_date, scheduled_at, id collate "C"`,
);

const countDosesByDate = prepare<DateDoseCount>(
  'count_doses_by_date',
  sql`select local_date as "localDate", kind, ${currentState} as state,
        count(*) as "doseCount"
      from ${dosesInPeriod} group by 1, 2, 3 order by 1`,
);

const countDosesByMedicine = prepare<MedicineDoseCount>(
  'count_doses_by_medicine',
  sql`select medicine_id as "medicineId", kind, ${currentState} as state,
        count(*) as "doseCount",
        count(*) filter (where ${isLate}) as "lateCount"
      from ${dosesInPeriod} group by 1, 2, 3`,
);

const listAsNeededUse = prepare<AsNeededUse>(
  'list_as_needed_use',
  sql`select medicine_id as "medicineId", name, strength, unit,
        sum(dose_count) as "doseCount", count(*) as "dayCount",
        sum(amount) as "totalAmount", max(amount) as "maxDailyAmount",
        max(local_date) as "lastDate"
      from (
        select medicine_id, name, strength, unit, local_date,
          count(*) as dose_count, sum(taken_amount) as amount
        from ${dosesInPeriod} and kind = 'asNeeded' and state = 'taken'
        group by 1, 2, 3, 4, 5
      ) days group by 1, 2, 3, 4`,
);

const listLatestMissedDoses = prepare<Dose>(
  'list_latest_missed_doses',
  sql`select ${fieldsOf(doses, doses.patientId)}
      from ${dosesInPeriod} and ${currentState} = 'missed'
      order by local_date desc, scheduled_at desc, id collate "C" desc
      limit ${param('limit')}`,
);

const listStockChanges = prepare<StockChange & {id: number}>(
  'list_stock_changes_after',
  sql`select ${fieldsOf(stockChanges, stockChanges.patientId)}
      from stock_changes
      where patient_id = ${param('patientId')}
        and medicine_id = ${param('medicineId')} and id > ${param('afterId')}
      order by id limit ${param('limit')}`,
);

export const createExportStore = (db: Database): ExportStore => ({
  countDosesByDate: (patientId, {from, to, medicineId}, now) =>
    countDosesByDate(db, {patientId, from, to, medicineId, now}),
  countDosesByMedicine: (patientId, {from, to, medicineId}, now) =>
    countDosesByMedicine(db, {patientId, from, to, medicineId, now}),
  listDoseLogEntries: (patientId, {from, to, medicineId}, now) =>
    listDoseLogEntries(db, {patientId, from, to, medicineId, now}),
  listAsNeededUse: (patientId, {from, to, medicineId}) =>
    listAsNeededUse(db, {patientId, from, to, medicineId}),
  listLatestMissedDoses: (patientId, {from, to, medicineId}, now, limit) =>
    listLatestMissedDoses(db, {patientId, from, to, medicineId, now, limit}),
  listCareLinks: async personId =>
    db
      .select()
      .from(careLinks)
      .where(
        or(
          eq(careLinks.patientId, personId),
          eq(careLinks.caretakerId, personId),
        ),
      )
      .orderBy(careLinks.createdAt),
  listStockChanges: (patientId, medicineId, afterId, limit) =>
    listStockChanges(db, {patientId, medicineId, afterId, limit}),
});
