import {isNotNull, not, sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import type {AlertContent} from '../../alertStore';
import {instant} from './columns';
import {patients} from './patients';

/** False sorts first, so missed doses are sent before the 09:00 notices. */
export const isLowPriority = sql`(content->>'kind' <> 'missedDoses')`;

export const alerts = pgTable(
  'alerts',
  {
    id: text().primaryKey(),
    recipientId: text()
      .notNull()
      .references(() => patients.id, {onDelete: 'cascade'}),
    personId: text().references(() => patients.id, {onDelete: 'cascade'}),
    content: jsonb().$type<AlertContent>().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    isRead: boolean().notNull(),
    queuedAt: instant().notNull(),
    nextAttemptAt: instant(),
    attemptCount: integer().notNull(),
    wasSent: boolean().notNull(),
  },
  table => [
    index('alerts_by_recipient').on(table.recipientId, table.updatedAt),
    index('alerts_unread').on(table.recipientId).where(not(table.isRead)),
    index('alerts_by_person').on(table.personId),
    index('alerts_by_age').on(table.updatedAt),
    index('alerts_queued')
      .on(isLowPriority, table.nextAttemptAt)
      .where(isNotNull(table.nextAttemptAt)),
  ],
);
