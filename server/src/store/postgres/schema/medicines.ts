import type {Medicine, StockChange} from '@dosewren/domain';
import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {instant, quantity} from './columns';
import {ownedByPatient} from './patients';

export const labelColumns = {
  name: text().notNull(),
  strength: text(),
  unit: text().notNull(),
};

export const medicines = pgTable(
  'medicines',
  {
    ...ownedByPatient,
    id: text().notNull(),
    ...labelColumns,
    form: text().$type<Medicine['form']>().notNull(),
    instructions: text(),
    schedule: jsonb().$type<Medicine['schedule']>().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    refillThresholdDays: integer().notNull(),
    status: text().$type<Medicine['status']>().notNull(),
    pause: jsonb().$type<Medicine['pause']>(),
    stockQty: quantity().notNull(),
    countedAt: instant().notNull(),
    recentRefills: jsonb().$type<Medicine['recentRefills']>().notNull(),
    badge: integer().notNull(),
    slots: jsonb().$type<Medicine['slots']>().notNull(),
    dayShift: integer().notNull(),
    activeFrom: date().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.patientId, table.id]}),
    check('medicines_stock_not_negative', sql`${table.stockQty} >= 0`),
  ],
);

export const stockChanges = pgTable(
  'stock_changes',
  {
    patientId: text().notNull(),
    medicineId: text().notNull(),
    id: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    delta: quantity().notNull(),
    reason: text().$type<StockChange['reason']>().notNull(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.patientId, table.medicineId, table.id]}),
    foreignKey({
      name: 'stock_changes_medicine_fk',
      columns: [table.patientId, table.medicineId],
      foreignColumns: [medicines.patientId, medicines.id],
    }).onDelete('cascade'),
  ],
);
