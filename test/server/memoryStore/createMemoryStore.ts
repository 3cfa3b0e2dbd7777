import type {Store, Tables} from '../../../server/src/store/store';
import {createAccountStore, createSupportCallStore} from './accounts';
import {createAlertStore} from './alerts';
import {createCareLinkStore} from './careLinks';
import {createDoseStore, createReceiptStore} from './doses';
import {createExportStore} from './exports';
import {createInviteStore} from './invites';
import {createMedicineStore, createStockChangeStore} from './medicines';
import {createPatientStore} from './patients';
import {createRows} from './rows';
import {
  createRateLimitStore,
  createSessionStore,
  createSignInCodeStore,
} from './signIn';

/**
 * Transactions run one at a time, which stands in for every lock. They do not
 * roll back: services refuse before they write.
 */
export const createMemoryStore = (): Store => {
  const rows = createRows();
  const tables: Tables = {
    accounts: createAccountStore(rows),
    alerts: createAlertStore(rows),
    careLinks: createCareLinkStore(rows),
    doses: createDoseStore(rows),
    exports: createExportStore(rows),
    invites: createInviteStore(rows),
    medicines: createMedicineStore(rows),
    patients: createPatientStore(rows),
    rateLimits: createRateLimitStore(rows),
    receipts: createReceiptStore(rows),
    sessions: createSessionStore(rows),
    signInCodes: createSignInCodeStore(rows),
    stockChanges: createStockChangeStore(rows),
    supportCalls: createSupportCallStore(rows),
  };
  let lastTransaction: Promise<unknown> = Promise.resolve();
  return {
    ...tables,
    transaction: work => {
      const result = lastTransaction.then(() => work(tables));
      lastTransaction = result.catch(() => {});
      return result;
    },
    ping: async () => {},
    close: async () => {},
  };
};
