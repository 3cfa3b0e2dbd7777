import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate as applyMigrations} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {serverPath} from '../../paths';

/** Copies that start together take turns. The lock ends with the connection. */
export const migrate = async (databaseUrl: string): Promise<void> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(
      `select pg_advisory_lock(hashtext('dosewren migrations'))`,
    );
    await applyMigrations(drizzle({client}), {
      migrationsFolder: serverPath('migrations'),
    });
  } finally {
    await client.end();
  }
};
