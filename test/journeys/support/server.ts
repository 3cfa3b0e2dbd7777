import fastifyStatic from '@fastify/static';
import {Client} from 'pg';
import {lastSignInCode} from '../../../dev/protocol';
import {createDevServer} from '../../../dev/server/createDevServer';
import {LOOPBACK} from '../../../dev/server/loopback';
import {appFolder} from './runFolder';

const emptyDatabase = async (databaseUrl: string) => {
  const client = new Client(databaseUrl);
  await client.connect();
  const {rows} = await client.query(
    `select string_agg(quote_ident(tablename), ', ') as tables
     from pg_tables where schemaname = 'public'`,
  );
  await client.query(`truncate ${rows[0].tables}`);
  return client;
};

/** The dev server on an emptied database, also serving the built app. */
export const startServer = async (databaseUrl: string, startAt: number) => {
  const database = await emptyDatabase(databaseUrl);
  const server = createDevServer(databaseUrl, {
    offsetMs: startAt - Date.now(),
    save: async () => {},
  });
  server.api.register(fastifyStatic, {root: appFolder});

  return {
    ...server,
    ...server.dependencies,
    codeFor: (email: string) =>
      lastSignInCode(server.dependencies.mailer.read(), email),
    url: await server.api.listen({host: LOOPBACK, port: 0}),
    sql: async (text: string, values?: unknown[]) =>
      (await database.query(text, values)).rows,
    stop: () => Promise.all([server.api.close(), database.end()]),
  };
};

export type Server = Awaited<ReturnType<typeof startServer>>;
