import type {Instant} from '@dosewren/domain';

export type SignInCode = {
  emailHash: string;
  salt: string;
  codeHash: string;
  tries: number;
  expiresAt: Instant;
};

export type SignInCodeStore = {
  /** Replaces the address's earlier code. */
  save(code: SignInCode): Promise<void>;
  /** Adds one to the code's tries, and gives it as it then is. */
  countTry(emailHash: string): Promise<SignInCode | undefined>;
  /** False if there was none. */
  remove(emailHash: string): Promise<boolean>;
  removeExpired(now: Instant): Promise<void>;
};
