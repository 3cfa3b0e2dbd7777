import type {PoolClient} from 'pg';
import type {Logger} from '../../dependencies';
import type {Store, Tables} from '../store';
import {accountsIn} from './accounts';
import {createAlertStore} from './alerts';
import {careLinksIn} from './careLinks';
import {
  createPool,
  databaseOn,
  rethrowAsStoreError,
  type Database,
} from './connection';
import {dosesIn} from './doses';
import {createExportStore} from './exports';
import {createInviteStore} from './invites';
import {medicinesIn} from './medicines';
import {patientsIn} from './patients';
import {rateLimitsIn} from './rateLimits';
import {receiptsIn} from './receipts';
import {sessionsIn} from './sessions';
import {signInCodesIn} from './signInCodes';
import {stockChangesIn} from './stockChanges';
import {supportCallsIn} from './supportCalls';

const tablesIn = (db: Database): Tables => ({
  accounts: accountsIn(db),
  alerts: createAlertStore(db),
  careLinks: careLinksIn(db),
  doses: dosesIn(db),
  exports: createExportStore(db),
  invites: createInviteStore(db),
  medicines: medicinesIn(db),
  patients: patientsIn(db),
  rateLimits: rateLimitsIn(db),
  receipts: receiptsIn(db),
  sessions: sessionsIn(db),
  signInCodes: signInCodesIn(db),
  stockChanges: stockChangesIn(db),
  supportCalls: supportCallsIn(db),
});

/** The database must have been migrated. */
export const createPostgresStore = (
  databaseUrl: string,
  logger: Logger,
): Store => {
  const pool = createPool(databaseUrl, logger);
  const db = databaseOn(pool);

  const tablesByClient = new WeakMap<PoolClient, Tables>();
  const tablesOf = (client: PoolClient): Tables => {
    const tables = tablesByClient.get(client) ?? tablesIn(databaseOn(client));
    tablesByClient.set(client, tables);
    return tables;
  };

  return {
    ...tablesIn(db),
    transaction: async work => {
      const client = await pool.connect().catch(rethrowAsStoreError);
      const run = (text: string) =>
        client.query(text).catch(rethrowAsStoreError);
      let isBroken = false;
      try {
        await run('begin');
        const result = await work(tablesOf(client));
        await run('commit');
        return result;
      } catch (error) {
        await run('rollback').catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
    ping: async () => {
      await db.$client.query('select');
    },
    close: () => pool.end(),
  };
};
