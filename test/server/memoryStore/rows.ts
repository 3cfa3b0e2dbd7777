import type {Dose, Medicine, StockChange, SupportCall} from '@dosewren/domain';
import type {StoredAccount} from '../../../server/src/store/accountStore';
import type {StoredAlert} from '../../../server/src/store/alertStore';
import type {StoredCareLink} from '../../../server/src/store/careLinkStore';
import type {StoredInvite} from '../../../server/src/store/inviteStore';
import type {StoredPatient} from '../../../server/src/store/patientStore';
import type {RateWindow} from '../../../server/src/store/rateLimitStore';
import type {Receipt} from '../../../server/src/store/receiptStore';
import type {Session} from '../../../server/src/store/sessionStore';
import type {SignInCode} from '../../../server/src/store/signInCodeStore';

const createOwnedRows = () => ({
  doses: new Map<string, Dose>(),
  medicines: new Map<string, Medicine>(),
  receipts: new Map<string, Receipt>(),
  stockChanges: [] as StockChange[],
  supportCalls: new Map<string, SupportCall>(),
});

/** A row is replaced and never changed, so a reader may keep what it got. */
export const createRows = () => {
  const owned = new Map<string, ReturnType<typeof createOwnedRows>>();
  return {
    accounts: new Map<string, StoredAccount>(),
    alerts: new Map<string, StoredAlert>(),
    careLinks: new Map<string, StoredCareLink>(),
    invites: new Map<string, StoredInvite>(),
    patients: new Map<string, StoredPatient>(),
    rateLimits: new Map<string, RateWindow & {count: number}>(),
    sessions: new Map<string, Session>(),
    signInCodes: new Map<string, SignInCode>(),
    owned,
    of: (accountId: string) => {
      const rows = owned.get(accountId) ?? createOwnedRows();
      owned.set(accountId, rows);
      return rows;
    },
  };
};
export type Rows = ReturnType<typeof createRows>;

export const where = <Row>(
  table: Map<string, Row>,
  matches: (row: Row) => boolean,
) => Array.from(table.values()).filter(matches);

export const update = <Row>(
  table: Map<string, Row>,
  key: string,
  change: (row: Row) => Partial<Row>,
) => {
  const row = table.get(key);
  if (row) {
    table.set(key, {...row, ...change(row)});
  }
};

export const removeWhere = <Row>(
  table: Map<string, Row>,
  matches: (row: Row) => boolean,
) => table.forEach((row, key) => matches(row) && table.delete(key));
