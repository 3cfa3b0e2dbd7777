import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {Client} from 'pg';
import {migrate} from '../../server/src/store/postgres/migrate';
import {createDatabase, DatabaseUnreachable, dropDatabase} from './database';

const name = `dosewren_test_${randomBytes(6).toString('hex')}`;

afterEach(() => jest.restoreAllMocks());

test('copies that migrate at once take turns, and creating again keeps the data', async () => {
  const url = await createDatabase(name);
  const client = new Client(url);
  try {
    await client.connect();
    await client.query(
      'drop schema public, drizzle cascade; create schema public',
    );
    await Promise.all([url, url, url].map(migrate));
    await client.query(
      `insert into accounts values ('a', 'ann@example.com', 0)`,
    );
    await createDatabase(name);
    expect((await client.query('table accounts')).rowCount).toBe(1);
  } finally {
    await client.end();
    await dropDatabase(name);
  }
});

test('a server that cannot be reached is explained in two lines', async () => {
  const emptyFolder = mkdtempSync(`${tmpdir()}/dosewren-`);
  jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: '',
    PGHOST: emptyFolder,
  });
  const error = await createDatabase(name).catch(thrown => thrown);
  rmdirSync(emptyFolder);
  expect(error).toBeInstanceOf(DatabaseUnreachable);
  expect(error.message.split('\n')).toEqual([
    expect.stringContaining('PostgreSQL cannot be reached'),
    expect.stringMatching(/PGHOST.*DATABASE_URL/),
  ]);
});

test('a malformed DATABASE_URL is explained in two lines without its password', async () => {
  jest.replaceProperty(process, 'env', {
    DATABASE_URL: 'postgresql://ann:se#cret@localhost/postgres',
  });
  const error = await createDatabase(name).catch(thrown => thrown);
  expect(error).toBeInstanceOf(DatabaseUnreachable);
  expect(error.message.split('\n')).toEqual([
    'DATABASE_URL is not a valid PostgreSQL URL.',
    expect.not.stringContaining('cret'),
  ]);
});
