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
    revokedAt: instant(),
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

export const invites = pgTable(
  'invites',
  {
    codeHash: text().primaryKey(),
    ...ownedByPatient,
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    usedBy: text().references(() => patients.id, {onDelete: 'cascade'}),
  },
  table => [
    index('invites_by_patient').on(table.patientId),
    index('invites_by_user').on(table.usedBy),
    index('invites_by_expiry').on(table.expiresAt),
  ],
);
