const ACCOUNT_PREFIX = 'account/';

/** Whatever is stored under such a key is removed when that account signs out. */
export const accountKey = (accountId: string, name: string): string =>
  `${ACCOUNT_PREFIX}${accountId}/${name}`;

/** Null for a key that belongs to the phone rather than to an account. */
export const ownerOfKey = (key: string): string | null =>
  key.startsWith(ACCOUNT_PREFIX) ? (key.split('/')[1] ?? null) : null;
