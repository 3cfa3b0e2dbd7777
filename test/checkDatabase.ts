// Runs before `npm test`, so an unusable PostgreSQL server is reported once
// and not by every suite that needs it.
import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  DatabaseUnreachable,
  dropDatabase,
} from '../dev/server/database';

const checkDatabase = async (): Promise<void> => {
  const name = `dosewren_check_${randomBytes(6).toString('hex')}` as const;
  await createDatabase(name);
  await dropDatabase(name);
};

checkDatabase().catch(error => {
  console.error(error instanceof DatabaseUnreachable ? error.message : error);
  process.exitCode = 1;
});
