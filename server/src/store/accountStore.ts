import type {Instant} from '@dosewren/domain';

export type StoredAccount = {id: string; email: string; createdAt: Instant};

/** The addresses at which an account can be reached. */
export type Contact = {id: string; email: string; pushTokens: string[]};

export type AccountStore = {
  find(id: string): Promise<StoredAccount | undefined>;
  /** Gives the account that has this address, which may be an older one. */
  findOrAdd(account: StoredAccount): Promise<StoredAccount>;
  listContacts(ids: string[]): Promise<Contact[]>;
  /** Removes every row that belongs to the account too. */
  remove(id: string): Promise<void>;
};
