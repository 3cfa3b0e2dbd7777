import type {Language} from '@dosewren/domain';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {accounts} from './accounts';
import {instant} from './columns';

export const patients = pgTable(
  'patients',
  {
    id: text()
      .primaryKey()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    displayName: text().notNull(),
    timeZone: text().notNull(),
    graceMinutes: integer().notNull(),
    notificationsEnabled: boolean().notNull(),
    repeatReminders: boolean().notNull(),
    hideMedicineNames: boolean().notNull(),
    language: text().$type<Language>().notNull(),
    uses24HourClock: boolean('uses_24_hour_clock').notNull(),
    createdAt: instant().notNull(),
    generatedThrough: date().notNull(),
    generateAt: instant().notNull(),
    noticeAt: instant().notNull(),
    revision: integer().notNull(),
    syncedAt: instant().notNull(),
    syncedRevision: integer().notNull(),
  },
  table => [
    index('patients_by_generation').on(table.generateAt),
    index('patients_by_notice').on(table.noticeAt),
  ],
);

/** Spread into a table whose rows go when their patient's account does. */
export const ownedByPatient = {
  patientId: text()
    .notNull()
    .references(() => patients.id, {onDelete: 'cascade'}),
};
