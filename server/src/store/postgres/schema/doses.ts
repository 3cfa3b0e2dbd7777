import type {Dose, DoseAction} from '@dosewren/domain';
import {isNotNull, sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {instant, quantity} from './columns';
import {labelColumns} from './medicines';
import {ownedByPatient, patients} from './patients';

export const doses = pgTable(
  'doses',
  {
    ...ownedByPatient,
    id: text().notNull(),
    medicineId: text().notNull(),
    kind: text().$type<Dose['kind']>().notNull(),
    ...labelColumns,
    amount: quantity().notNull(),
    localDate: date().notNull(),
    timeZone: text().notNull(),
    scheduledAt: instant().notNull(),
    graceEndsAt: instant().notNull(),
    state: text().$type<Dose['state']>().notNull(),
    missedAt: instant().notNull(),
    recordedAt: instant(),
    recordedBy: jsonb().$type<Dose['recordedBy']>(),
    takenAt: instant(),
    takenAmount: quantity(),
    deducted: quantity().notNull(),
    alerted: boolean().notNull(),
    actions: jsonb().$type<Dose['actions']>().notNull(),
  },
  table => [
    primaryKey({columns: [table.patientId, table.id]}),
    index('doses_by_date').on(table.patientId, table.localDate),
    index('doses_pending')
      .on(table.missedAt, table.patientId)
      .where(sql`${table.state} = 'pending'`),
    index('doses_pending_by_patient')
      .on(table.patientId, table.missedAt)
      .where(sql`${table.state} = 'pending'`),
    index('doses_last_events')
      .on(table.patientId, sql`coalesce(recorded_at, missed_at)`)
      .where(sql`${table.state} <> 'pending'`),
    index('doses_last_taken')
      .on(table.patientId, table.medicineId, table.takenAt)
      .where(sql`${table.state} = 'taken'`),
  ],
);

export const receipts = pgTable(
  'receipts',
  {
    ...ownedByPatient,
    clientId: text().notNull(),
    receivedAt: instant().notNull(),
    doseId: text(),
    action: jsonb().$type<DoseAction>(),
    caretakerId: text().references(() => patients.id, {onDelete: 'set null'}),
  },
  table => [
    primaryKey({columns: [table.patientId, table.clientId]}),
    index('receipts_by_caretaker')
      .on(table.caretakerId)
      .where(isNotNull(table.caretakerId)),
  ],
);
