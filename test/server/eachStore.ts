import {randomBytes} from 'node:crypto';
import {Pool} from 'pg';
import {
  createDatabase,
  dropDatabase,
  type DatabaseName,
} from '../../dev/server/database';
import {createLogger} from '../../server/src/logger';
import {createPostgresStore} from '../../server/src/store/postgres/createPostgresStore';
import {createMemoryServer} from './memoryServer';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';
import {waitForCondition} from './waitForCondition';

/** Gives the enclosing suite a database of its own, emptied after each test. */
export const withPostgres = () => {
  const name: DatabaseName = `dosewren_test_${randomBytes(6).toString('hex')}`;
  const servers: TestServer[] = [];
  let url: string;
  let pool: Pool;
  const query = async (text: string, values?: unknown[]) =>
    (await pool.query(text, values)).rows;

  beforeAll(async () => {
    url = await createDatabase(name);
    pool = new Pool({connectionString: url, max: 1}).on('error', () => {});
  });
  afterEach(async () => {
    for (const server of servers.splice(0)) {
      await server.close();
      await server.store.close();
    }
    const tables = await query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    await query(
      tables.map(({tablename}) => `delete from "${tablename}";`).join(''),
    );
  });
  afterAll(async () => {
    await pool?.end();
    await dropDatabase(name);
  });

  return {
    url: () => url,
    query,
    /** Ends every connection that a server has to this suite's database. */
    dropConnections: () =>
      query(`
        select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()
          and backend_type = 'client backend'`),
    waitForBlockedConnections: (count: number) =>
      waitForCondition(async () => {
        const blocked = await query(`
          select distinct pid from pg_locks join pg_database on database = pg_database.oid
          where datname = current_database() and pg_blocking_pids(pid) <> '{}'`);
        return blocked.length >= count;
      }),
    /** Each call starts another copy of the server on the same database. */
    start: (options?: TestServerOptions) => {
      const store = createPostgresStore(
        url,
        options?.logger ?? createLogger('silent'),
      );
      const server = createTestServer(store, options);
      servers.push(server);
      return server;
    },
  };
};

/** Runs one suite against the in-memory store and against PostgreSQL. */
export const describeEachStore = (
  suite: (start: (options?: TestServerOptions) => TestServer) => void,
) => {
  describe('in memory', () => suite(createMemoryServer));
  describe('on PostgreSQL', () => suite(withPostgres().start));
};
