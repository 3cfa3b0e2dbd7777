import type {Account, NewProfile} from '@dosewren/domain';
import type {Services} from '../../shared/ports/services';
import {AppError, hasCode, throwStorageError} from '../api/appError';
import type {Api} from '../api/createApi';
import type {TokenVault} from '../api/createTokenVault';
import type {Localisation} from '../localisation/createLocalisation';
import type {Accounts} from '../runtime/createAccounts';
import {createSerialQueue} from '../storage/serialQueue';
import type {Store} from '../store/createStore';
import {createStoredSession, SIGNED_OUT} from './createStoredSession';
import {sessionChanged, type SessionState} from './sessionSlice';

export type Session = {
  /** Resolves once the disk is read. After a failure, each call tries again. */
  ready(): Promise<void>;
  state(): SessionState;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  createProfile(
    profile: Pick<NewProfile, 'displayName' | 'timeZone'>,
  ): Promise<void>;
  /** Works offline. Unsynced actions are discarded, so warn of them first. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Returns to sign-in if the keychain holds no tokens for the account. */
  checkExpiry(): Promise<void>;
};

type SessionOptions = {
  services: Pick<Services, 'storage' | 'secrets'>;
  store: Store;
  api: Api;
  vault: TokenVault;
  accounts: Accounts;
  localisation: Localisation;
  /** Called after launch and after each change, once the disk and keychain agree. */
  onChange: () => void;
};

const signedInAs = (account: Account): SessionState => ({
  status: account.hasProfile ? 'signedIn' : 'needsProfile',
  account,
});

export const createSession = ({
  services,
  store,
  api,
  vault,
  accounts,
  localisation,
  onChange,
}: SessionOptions): Session => {
  const {load, save} = createStoredSession(services);
  const inTurn = createSerialQueue();
  let loading: Promise<void> | undefined;
  /** A session whose `deleteAccount` got no reply. If it then expires, the account was deleted. */
  let sessionPendingDeletion: SessionState | undefined;

  const state = (): SessionState => store.getState().session;

  const enter = async (session: SessionState): Promise<void> => {
    if (session.account) {
      await accounts.open(session.account.id).catch(throwStorageError);
    }
    store.dispatch(sessionChanged(session));
  };

  /** Removes data of inactive accounts, and completes a sign-out that a kill interrupted. */
  const cleanUpStorage = async (): Promise<void> => {
    const session = state();
    if (session.status !== 'signedOut') {
      return accounts.removeLeftovers();
    }
    await accounts.removeLeftovers(session.discarding);
    if (session.discarding) {
      await save(SIGNED_OUT);
    }
    if (await vault.active()) {
      await vault.switchTo(null);
    }
  };

  const ready = (): Promise<void> =>
    (loading ??= load()
      .then(enter)
      .then(
        () => {
          void inTurn(cleanUpStorage).catch(console.warn).then(onChange);
        },
        (cause: unknown) => {
          loading = undefined;
          store.dispatch(sessionChanged({status: 'unreadable', account: null}));
          return throwStorageError(cause);
        },
      ));

  const change = async (task: () => Promise<void>): Promise<void> => {
    await ready();
    const before = state();
    await inTurn(task);
    if (state() !== before) {
      onChange();
    }
  };

  const endSession = async ({
    keepOutbox,
  }: {
    keepOutbox: boolean;
  }): Promise<void> => {
    const discarding = keepOutbox ? undefined : state().account?.id;
    const session: SessionState = {
      status: 'signedOut',
      account: null,
      discarding,
    };
    await save(session);
    store.dispatch(sessionChanged(session));
    await accounts.close().then(cleanUpStorage).catch(console.warn);
  };

  const signOut = (): Promise<void> =>
    change(() => endSession({keepOutbox: false}));

  return {
    ready,
    state,
    signOut,

    requestCode: email =>
      api.call('requestSignInCode', {
        body: {email, language: localisation.language},
      }),

    signIn: (email, code) =>
      change(async () => {
        const {account, ...tokens} = await api.call('signIn', {
          body: {email, code},
        });
        const previous = state().account;
        if (previous && previous.id !== account.id) {
          await endSession({keepOutbox: true});
        }
        await vault.switchTo({...tokens, accountId: account.id});
        await save(signedInAs(account));
        await enter(signedInAs(account));
      }),

    createProfile: profile =>
      change(async () => {
        const {account} = state();
        if (!account) {
          throw new AppError('unauthenticated');
        }
        const {language, settings} = localisation;
        const snapshot = await api.call('createProfile', {
          body: {
            ...profile,
            language,
            uses24HourClock: settings.uses24HourClock,
          },
        });
        accounts.require().cache.putSnapshot(snapshot);
        const session = signedInAs({...account, hasProfile: true});
        await save(session);
        await enter(session);
      }),

    deleteAccount: async () => {
      // Doses recorded for other patients are kept after the deletion, so send them first.
      await accounts.require().sync.run();
      await api.call('deleteAccount').catch((error: unknown) => {
        if (hasCode(error, 'unreachable')) {
          sessionPendingDeletion = state();
        }
        throw error;
      });
      await signOut();
    },

    checkExpiry: () =>
      change(async () => {
        const {status, account} = state();
        const tokens = await vault.active();
        if (
          !account ||
          status === 'expired' ||
          tokens?.accountId === account.id
        ) {
          return;
        }
        if (state() === sessionPendingDeletion) {
          return endSession({keepOutbox: false});
        }
        const session: SessionState = {status: 'expired', account};
        await enter(session);
        await save(session);
      }),
  };
};
