import type {SupportCall} from '@dosewren/domain';

export type SupportCallStore = {
  /** Leaves a call with the same clientId as it is. */
  addNew(accountId: string, call: SupportCall): Promise<void>;
  /** Oldest first. */
  list(accountId: string): Promise<SupportCall[]>;
};
