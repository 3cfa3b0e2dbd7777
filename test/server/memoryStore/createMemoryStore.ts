import type {Store, Tables} from '../../../server/src/store/store';
import {accountsIn, supportCallsIn} from './accounts';
import {createAlertStore} from './alerts';
import {careLinksIn} from './careLinks';
import {dosesIn, receiptsIn} from './doses';
import {createExportStore} from './exports';
import {createInviteStore} from './invites';
import {medicinesIn, stockChangesIn} from './medicines';
import {patientsIn} from './patients';
import {createRows} from './rows';
import {rateLimitsIn, sessionsIn, signInCodesIn} from './signIn';

/**
 * Transactions run one at a time, which stands in for every lock. They do not
 * roll back: services refuse before they write.
 */
export const createMemoryStore = (): Store => {
  const rows = createRows();
  const tables: Tables = {
    accounts: accountsIn(rows),
    alerts: createAlertStore(rows),
    careLinks: careLinksIn(rows),
    doses: dosesIn(rows),
    exports: createExportStore(rows),
    invites: createInviteStore(rows),
    medicines: medicinesIn(rows),
    patients: patientsIn(rows),
    rateLimits: rateLimitsIn(rows),
    receipts: receiptsIn(rows),
    sessions: sessionsIn(rows),
    signInCodes: signInCodesIn(rows),
    stockChanges: stockChangesIn(rows),
    supportCalls: supportCallsIn(rows),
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
