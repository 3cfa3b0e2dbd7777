import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {migrate} from '../../server/src/store/postgres/migrate';

/** The prefix keeps these tools away from anyone else's databases. */
export type DatabaseName = `dosewren_${string}`;

/** Its two-line message is all that the user needs to see. */
export class DatabaseUnreachable extends Error {}

// Where Debian, other Linux systems and macOS builds put the socket.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const INSUFFICIENT_PRIVILEGE = '42501';
const SETTING = 'DATABASE_URL=postgresql://user:password@host:5432/postgres';

/** pg reads the other PG* variables itself, but has other defaults than psql. */
const bareAddress = (): string => {
  const {PGHOST, PGPORT, PGUSER, PGDATABASE} = process.env;
  const socket = `.s.PGSQL.${PGPORT || 5432}`;
  const host =
    PGHOST ||
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/${socket}`)) ||
    'localhost';
  const user = PGUSER || userInfo().username;
  return `postgresql:///${PGDATABASE || 'postgres'}?${new URLSearchParams({host, user})}`;
};

const getServerUrl = (): string => {
  const url = process.env.DATABASE_URL || bareAddress();
  if (!URL.canParse(url) || !/^postgres(ql)?:\/\//.test(url)) {
    throw new DatabaseUnreachable(
      `DATABASE_URL is not a valid PostgreSQL URL.\nPercent-encode the password, and set ${SETTING}`,
    );
  }
  return url;
};

const unreachable = (error: NodeJS.ErrnoException): DatabaseUnreachable =>
  new DatabaseUnreachable(
    error instanceof DatabaseError
      ? `PostgreSQL refused: ${error.message}.\nUse a role that may create databases: set PGUSER and PGPASSWORD, or ${SETTING}`
      : `PostgreSQL cannot be reached: ${error.message || error.code}.\nStart it, or say where it is: set PGHOST and PGPORT, or ${SETTING}`,
  );

const withServerClient = async (
  work: (client: Client) => Promise<unknown>,
): Promise<void> => {
  const client = new Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch(error => Promise.reject(unreachable(error)));
    await work(client);
  } catch (error) {
    throw error instanceof DatabaseError &&
      error.code === INSUFFICIENT_PRIVILEGE
      ? unreachable(error)
      : error;
  } finally {
    await client.end();
  }
};

/** Creates the database unless it exists, migrates it and gives its address. */
export const createDatabase = async (name: DatabaseName): Promise<string> => {
  await withServerClient(async client => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (found.rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  const address = new URL(getServerUrl());
  address.pathname = `/${name}`;
  await migrate(address.href);
  return address.href;
};

export const dropDatabase = (name: DatabaseName): Promise<void> =>
  withServerClient(async client => {
    // `with (force)` is refused to an ordinary role while autovacuum runs there.
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user`,
      [name],
    );
    await client.query(`drop database if exists ${escapeIdentifier(name)}`);
  });
