import type {SupportCallResult} from '@dosewren/domain';
import {isNotNull} from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import {instant} from './columns';

export const accounts = pgTable('accounts', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

const accountId = () =>
  text()
    .notNull()
    .references(() => accounts.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    accountId: accountId(),
    salt: text().notNull(),
    tokenHash: text().notNull(),
    tokenExpiresAt: instant().notNull(),
    refreshHash: text().notNull(),
    previousRefreshHash: text().notNull(),
    expiresAt: instant().notNull(),
    pushToken: text(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('sessions_by_token').on(table.tokenHash),
    uniqueIndex('sessions_by_refresh').on(table.refreshHash),
    index('sessions_by_previous_refresh').on(table.previousRefreshHash),
    index('sessions_by_account').on(table.accountId),
    index('sessions_by_expiry').on(table.expiresAt),
    // A push token can be longer than a B-tree entry may be.
    index('sessions_by_push_token')
      .using('hash', table.pushToken)
      .where(isNotNull(table.pushToken)),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text().primaryKey(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_in_codes_by_expiry').on(table.expiresAt)],
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    subject: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    endsAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.subject, table.name]}),
    index('rate_limits_by_end').on(table.endsAt),
  ],
);

export const supportCalls = pgTable(
  'support_calls',
  {
    accountId: accountId(),
    clientId: text().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    result: text().$type<SupportCallResult>().notNull(),
  },
  table => [primaryKey({columns: [table.accountId, table.clientId]})],
);
