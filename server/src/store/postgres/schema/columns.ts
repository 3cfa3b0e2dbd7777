import {bigint, numeric} from 'drizzle-orm/pg-core';
import type {
  PgBigInt53BuilderInitial,
  PgNumericNumberBuilderInitial,
} from 'drizzle-orm/pg-core';

/** Epoch milliseconds from the handed-in clock, never the database's own. */
export const instant = (): PgBigInt53BuilderInitial<''> =>
  bigint({mode: 'number'});

export const quantity = (): PgNumericNumberBuilderInitial<''> =>
  numeric({precision: 14, scale: 2, mode: 'number'});
