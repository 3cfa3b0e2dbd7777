import {rmSync} from 'node:fs';
import type {FullConfig} from '@playwright/test';
import {
  createDatabase,
  DatabaseUnreachable,
  dropDatabase,
} from '../../../dev/server/database';
import {buildBrowserApp} from './buildBrowserApp';
import {appFolder, databaseOfWorker, runFolder} from './runFolder';

export default async ({workers}: FullConfig) => {
  // A failed run keeps its screenshots.
  process.on('exit', code =>
    rmSync(code === 0 ? runFolder : appFolder, {recursive: true, force: true}),
  );

  await buildBrowserApp(appFolder);
  await createDatabase(databaseOfWorker(0)).catch(error => {
    console.error(error instanceof DatabaseUnreachable ? error.message : error);
    process.exit(1);
  });

  return () =>
    Promise.all(
      Array.from({length: workers}, (_, index) =>
        dropDatabase(databaseOfWorker(index)),
      ),
    );
};
