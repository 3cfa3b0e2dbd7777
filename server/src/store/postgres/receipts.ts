import {eq, sql} from 'drizzle-orm';
import type {ReceiptStore} from '../receiptStore';
import type {Database} from './connection';
import {receipts} from './schema/doses';
import {param, prepare, prepareInsert} from './statements';

const find = prepare(
  'find_receipt',
  sql`select 1 from receipts
      where patient_id = ${param('patientId')}
        and client_id = ${param('clientId')}`,
);

const add = prepareInsert('add', receipts);

export const createReceiptStore = (db: Database): ReceiptStore => ({
  has: async (patientId, clientId) =>
    (await find(db, {patientId, clientId})).length > 0,
  add: receipt => add(db, [receipt]),
  listDosesActedOn: async caretakerId =>
    db
      .select({
        patientId: receipts.patientId,
        doseIds: sql<string[]>`array_agg(distinct ${receipts.doseId})`,
      })
      .from(receipts)
      .where(eq(receipts.caretakerId, caretakerId))
      .groupBy(receipts.patientId),
});
