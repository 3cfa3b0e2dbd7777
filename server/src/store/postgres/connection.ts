import {Socket} from 'node:net';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {DatabaseError, Pool, type PoolClient, type QueryConfig} from 'pg';
import type {Logger} from '../../dependencies';
import {StoreUnavailable} from '../store';

export type Database = NodePgDatabase & {$client: Pick<Pool, 'query'>};

// A lost connection, a row deleted under a write, a standby after a failover,
// a refused login, a missing database, a deadlock, exhausted resources, a
// database closed to connections, and a shutdown or time-out.
const PASSING_FAULTS = /^(08|23503|25006|25P03|28|3D|40|53|55|57)/;

/** What the server did not send itself is a fault of the connection. */
export const rethrowAsStoreError = (cause: unknown): never => {
  throw cause instanceof DatabaseError && !PASSING_FAULTS.test(cause.code ?? '')
    ? cause
    : new StoreUnavailable('The database is unavailable', {cause});
};

export const databaseOn = (connection: Pool | PoolClient): Database => {
  const query = (config: QueryConfig, values?: unknown[]) =>
    connection.query(config, values).catch(rethrowAsStoreError);
  // `query` is all that Drizzle calls, as we run transactions ourselves.
  return drizzle({client: {query} as PoolClient, casing: 'snake_case'});
};

const SOCKET_TIMEOUT_MS = 60_000;

/**
 * Fails a query that gets no reply. pg's `query_timeout` would do that too, but
 * it keeps each result in memory until the next major garbage collection.
 */
const createSocket = (timeoutMs: number): Socket => {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
};

export const createPool = (
  databaseUrl: string,
  logger: Logger,
  socketTimeoutMs = SOCKET_TIMEOUT_MS,
): Pool =>
  new Pool({
    connectionString: databaseUrl,
    pipeline: true,
    keepAlive: true,
    stream: () => createSocket(socketTimeoutMs),
    // An idle connection keeps its prepared statements, and closes before its socket times out.
    idleTimeoutMillis: 0.9 * socketTimeoutMs,
    connectionTimeoutMillis: 10_000,
    // A frozen copy of the server must not hold a patient's lock for good.
    idle_in_transaction_session_timeout: 60_000,
  })
    // An `error` event with no listener would end the process.
    .on('connect', client =>
      client.on('error', err =>
        logger.warn({err}, 'Lost a database connection'),
      ),
    )
    .on('error', () => {});
