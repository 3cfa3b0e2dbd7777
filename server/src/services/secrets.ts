import {hash, randomBytes} from 'node:crypto';

export const newId = (): string => randomBytes(12).toString('base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const hashOf = (text: string): string =>
  hash('sha256', text, 'base64url');
