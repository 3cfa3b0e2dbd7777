import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import {instant} from './columns';
import {ownedByPatient, patients} from './patients';

export const careLinks = pgTable(
  'care_links',
  {
    id: text().primaryKey(),
    ...ownedByPatient,
    caretakerId: text()
      .notNull()
      .references(() => patients.id, {onDelete: 'cascade'}),
    canRecord: boolean().notNull(),
    status: text({enum: ['active', 'revoked']}).notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('care_links_one_active')
      .on(table.patientId, table.caretakerId)
      .where(sql`${table.status} = 'active'`),
    index('care_links_by_patient').on(table.patientId),
    index('care_links_by_caretaker').on(table.caretakerId),
    check(
      'care_links_two_people',
      sql`${table.patientId} <> ${table.caretakerId}`,
    ),
  ],
);
