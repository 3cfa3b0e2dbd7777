import path from 'node:path';
import {createDevServer} from './createDevServer';
import {createDatabase} from './database';
import {LOOPBACK} from './loopback';
import {freePortFrom} from './ports';
import {openSavedClock} from './savedClock';

/** All of it runs in this one process, so Ctrl-C leaves nothing behind. */
export const startEverything = async (): Promise<void> => {
  const apiPort = await freePortFrom('PORT', 3000);
  const webPort = await freePortFrom('WEB_PORT', 5173);
  const databaseUrl = await createDatabase(
    `dosewren_${process.env.DEV_DATA || 'dev'}`,
  );

  const {api} = createDevServer(databaseUrl, await openSavedClock(databaseUrl));
  const apiUrl = await api.listen({host: LOOPBACK, port: apiPort});

  const {createServer} = await import('vite');
  const web = await createServer({
    configFile: path.join(__dirname, '../browser/vite.config.mts'),
    clearScreen: false,
    server: {
      host: LOOPBACK,
      port: webPort,
      strictPort: true,
      cors: false,
      proxy: {'^/(v1|dev)/': {target: apiUrl}},
    },
  });
  await web.listen();

  console.log(`
Dosewren is running. Ctrl-C stops it.
  App and dev panel  http://localhost:${webPort}
  API                ${apiUrl}
`);
};
