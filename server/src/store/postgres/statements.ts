import {
  fillPlaceholders,
  getTableColumns,
  getTableName,
  sql,
  type SQL,
} from 'drizzle-orm';
import {CasingCache} from 'drizzle-orm/casing';
import {PgDialect, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';
import {TypeOverrides, types, type QueryResultRow} from 'pg';
import type {Database} from './connection';

const dialect = new PgDialect({casing: 'snake_case'});
const casing = new CasingCache('snake_case');

const parsers = new TypeOverrides();
parsers.setTypeParser(types.builtins.INT8, Number);
parsers.setTypeParser(types.builtins.NUMERIC, Number);
parsers.setTypeParser(types.builtins.DATE, String);

export const param = sql.placeholder;

/**
 * A prepared statement for a hot path. Unlike Drizzle's own, it runs on any
 * connection, so in transactions too, and its rows come from pg ready to send.
 */
export const prepare = <Row extends QueryResultRow = never>(
  name: string,
  query: SQL,
): ((db: Database, values: Record<string, unknown>) => Promise<Row[]>) => {
  const {sql: text, params} = dialect.sqlToQuery(query);
  return async (db, values) => {
    const result = await db.$client.query<Row>({
      name,
      text,
      values: fillPlaceholders(params, values),
      types: parsers,
    });
    return result.rows;
  };
};

/**
 * An unnamed statement, which PostgreSQL plans on each call. It suits a table
 * that grows in bursts: a plan cached while it was small would scan all of it.
 */
export const prepareUncached = <Row extends QueryResultRow = never>(
  query: SQL,
): ReturnType<typeof prepare<Row>> => prepare<Row>('', query);

const listOf = (items: SQL[]): SQL => sql.join(items, sql`, `);

const nameOf = (column: PgColumn): SQL =>
  sql`${sql.identifier(casing.getColumnCasing(column))}`;

/** A select list that names each column as its field is named. */
export const fieldsOf = (table: PgTable, without?: PgColumn): SQL =>
  listOf(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => column !== without)
      .map(([field, column]) => sql`${column} as ${sql.identifier(field)}`),
  );

/** The conflict clause that replaces the row with this key. */
export const orReplace = (table: PgTable, key: PgColumn[]): SQL =>
  sql`on conflict (${listOf(key.map(nameOf))}) do update set ${listOf(
    Object.values(getTableColumns(table))
      .filter(column => !key.includes(column))
      .map(column => sql`${nameOf(column)} = excluded.${nameOf(column)}`),
  )}`;

/** One prepared statement for any number of rows, which travel as JSON. */
export const prepareInsert = <Table extends PgTable>(
  verb: string,
  table: Table,
  onConflict: SQL = sql.empty(),
): ((db: Database, rows: Table['$inferInsert'][]) => Promise<void>) => {
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const definitions = columns.map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  const insert = prepare(
    `${verb}_${getTableName(table)}`,
    sql`insert into ${table} (${listOf(columns.map(([, column]) => nameOf(column)))})
        select * from json_to_recordset(${param('rows')})
          as given(${listOf(definitions)})
        ${onConflict}`,
  );
  return async (db, rows) => {
    if (rows.length > 0) {
      await insert(db, {rows: JSON.stringify(rows)});
    }
  };
};
