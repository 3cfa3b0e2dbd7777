import type {Tokens} from '@dosewren/domain';
import type {SecretStore} from '../../shared/ports/storage';
import {createSerialQueue} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import {throwStorageError} from './appError';

export type AccountTokens = Tokens & {accountId: string};

type Contents = {
  active: AccountTokens | null;
  /** Refresh tokens of sessions left on this phone but not yet on the server. */
  retired: string[];
};

/** The keychain's entry. A change takes effect only once it is written. */
export type TokenVault = {
  /** Rejects while the keychain is locked. */
  active(): Promise<AccountTokens | null>;
  /** Retires the active tokens, if any, in favour of these. */
  switchTo(tokens: AccountTokens | null): Promise<void>;
  /** Does nothing unless `stale` is still active. */
  replace(stale: AccountTokens, renewed: AccountTokens | null): Promise<void>;
  retired(): Promise<string[]>;
  forgetRetired(refreshToken: string): Promise<void>;
};

const format = storedFormat<Contents>();
const EMPTY: Contents = {active: null, retired: []};

export const createTokenVault = (secrets: SecretStore): TokenVault => {
  const inTurn = createSerialQueue();
  let known: Contents | undefined;

  const read = async (): Promise<Contents> => {
    known ??=
      format.decode((await secrets.read().catch(throwStorageError)) ?? '') ??
      EMPTY;
    return known;
  };

  const write = async (contents: Contents): Promise<void> => {
    const isEmpty = !contents.active && contents.retired.length === 0;
    await (
      isEmpty ? secrets.clear() : secrets.write(format.encode(contents))
    ).catch(throwStorageError);
    known = contents;
  };

  return {
    active: async () => (await inTurn(read)).active,
    retired: async () => (await inTurn(read)).retired,
    switchTo: tokens =>
      inTurn(async () => {
        // An entry that can no longer be decrypted must not bar signing in.
        const {active, retired} = await read().catch(() => EMPTY);
        await write({
          active: tokens,
          retired: active ? [...retired, active.refreshToken] : retired,
        });
      }),
    replace: (stale, renewed) =>
      inTurn(async () => {
        const {active, retired} = await read();
        if (active === stale) {
          await write({active: renewed, retired});
        }
      }),
    forgetRetired: refreshToken =>
      inTurn(async () => {
        const {active, retired} = await read();
        await write({
          active,
          retired: retired.filter(token => token !== refreshToken),
        });
      }),
  };
};
