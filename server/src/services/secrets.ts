import {hash, randomBytes, scrypt} from 'node:crypto';

export const newId = (): string => randomBytes(12).toString('base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const hashOf = (text: string): string =>
  hash('sha256', text, 'base64url');

/** A short code has so few values that a fast hash could be brute-forced. */
export const hashShortCode = (code: string, salt: string): Promise<string> =>
  new Promise((resolve, reject) =>
    scrypt(code, salt, 32, {cost: 4096}, (error, key) =>
      error ? reject(error) : resolve(key.toString('base64url')),
    ),
  );
