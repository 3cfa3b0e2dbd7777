import type {AccountStore} from './accountStore';
import type {AlertStore} from './alertStore';
import type {CareLinkStore} from './careLinkStore';
import type {DoseStore} from './doseStore';
import type {ExportStore} from './exportStore';
import type {InviteStore} from './inviteStore';
import type {MedicineStore} from './medicineStore';
import type {PatientStore} from './patientStore';
import type {RateLimitStore} from './rateLimitStore';
import type {ReceiptStore} from './receiptStore';
import type {SessionStore} from './sessionStore';
import type {SignInCodeStore} from './signInCodeStore';
import type {StockChangeStore} from './stockChangeStore';
import type {SupportCallStore} from './supportCallStore';

/** One narrow interface for each subject. */
export type Tables = {
  accounts: AccountStore;
  alerts: AlertStore;
  careLinks: CareLinkStore;
  doses: DoseStore;
  exports: ExportStore;
  invites: InviteStore;
  medicines: MedicineStore;
  patients: PatientStore;
  rateLimits: RateLimitStore;
  receipts: ReceiptStore;
  sessions: SessionStore;
  signInCodes: SignInCodeStore;
  stockChanges: StockChangeStore;
  supportCalls: SupportCallStore;
};

export type Store = Tables & {
  /** Calls on `tx` that are awaited together share one round trip. */
  transaction<Result>(work: (tx: Tables) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
  close(): Promise<void>;
};

/** The store failed in a way that trying again later may mend. */
export class StoreUnavailable extends Error {}

/** Follows `cause`, because Drizzle wraps the driver's errors. */
export const isStoreUnavailable = (error: unknown): boolean =>
  error instanceof StoreUnavailable ||
  (error instanceof Error && isStoreUnavailable(error.cause));
