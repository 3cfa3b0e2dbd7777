import type {PoolClient} from 'pg';
import type {Logger} from '../../dependencies';
import type {Store, Tables} from '../store';
import {createAccountStore} from './accounts';
import {createAlertStore} from './alerts';
import {createCareLinkStore} from './careLinks';
import {
  createPool,
  databaseOn,
  rethrowAsStoreError,
  type Database,
} from './connection';
import {createDoseStore} from './doses';
import {createExportStore} from './exports';
import {createInviteStore} from './invites';
import {createMedicineStore} from './medicines';
import {createPatientStore} from './patients';
import {createRateLimitStore} from './rateLimits';
import {createReceiptStore} from './receipts';
import {createSessionStore} from './sessions';
import {createSignInCodeStore} from './signInCodes';
import {createStockChangeStore} from './stockChanges';
import {createSupportCallStore} from './supportCalls';

const createTables = (db: Database): Tables => ({
  accounts: createAccountStore(db),
  alerts: createAlertStore(db),
  careLinks: createCareLinkStore(db),
  doses: createDoseStore(db),
  exports: createExportStore(db),
  invites: createInviteStore(db),
  medicines: createMedicineStore(db),
  patients: createPatientStore(db),
  rateLimits: createRateLimitStore(db),
  receipts: createReceiptStore(db),
  sessions: createSessionStore(db),
  signInCodes: createSignInCodeStore(db),
  stockChanges: createStockChangeStore(db),
  supportCalls: createSupportCallStore(db),
});

/** The database must have been migrated. */
export const createPostgresStore = (
  databaseUrl: string,
  logger: Logger,
): Store => {
  const pool = createPool(databaseUrl, logger);
  const db = databaseOn(pool);

  const tablesByClient = new WeakMap<PoolClient, Tables>();
  const getTables = (client: PoolClient): Tables => {
    const tables =
      tablesByClient.get(client) ?? createTables(databaseOn(client));
    tablesByClient.set(client, tables);
    return tables;
  };

  return {
    ...createTables(db),
    transaction: async work => {
      const client = await pool.connect().catch(rethrowAsStoreError);
      const run = (text: string) =>
        client.query(text).catch(rethrowAsStoreError);
      let isBroken = false;
      try {
        await run('begin');
        const result = await work(getTables(client));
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
