import type {Account, NewProfile} from '@dosewren/domain';
import type {Services} from '../../shared/ports/services';
import {AppError, throwStorageError} from '../api/appError';
import type {Api} from '../api/createApi';
import type {TokenVault} from '../api/createTokenVault';
import type {Localisation} from '../localisation/createLocalisation';
import type {Accounts} from '../runtime/createAccounts';
import {createSerialQueue} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import type {Store} from '../store/createStore';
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

/** Written on first launch, so its absence marks a new install. */
const SESSION_KEY = 'session';
const format = storedFormat<SessionState>();
const SIGNED_OUT: SessionState = {status: 'signedOut', account: null};

const signedInAs = (account: Account): SessionState => ({
  status: account.hasProfile ? 'signedIn' : 'needsProfile',
  account,
});

export const createSession = ({
  services: {storage, secrets},
  store,
  api,
  vault,
  accounts,
  localisation,
  onChange,
}: SessionOptions): Session => {
  const inTurn = createSerialQueue();
  let loading: Promise<void> | undefined;

  const state = (): SessionState => store.getState().session;

  const save = (session: SessionState): Promise<void> =>
    storage.set(SESSION_KEY, format.encode(session)).catch(throwStorageError);

  const enter = async (session: SessionState): Promise<void> => {
    if (session.account) {
      await accounts.open(session.account.id).catch(throwStorageError);
    }
    store.dispatch(sessionChanged(session));
  };

  const load = async (): Promise<void> => {
    const stored = await storage.get(SESSION_KEY);
    if (stored === null) {
      // The iOS keychain outlives an uninstall. If this fails, the next launch repeats it.
      await secrets
        .clear()
        .then(() => save(SIGNED_OUT))
        .catch(console.warn);
    }
    await enter(format.decode(stored ?? '') ?? SIGNED_OUT);
  };

  /** Finishes a sign-out, also one that the app was killed in the middle of. */
  const tidy = async (): Promise<void> => {
    await accounts.removeLeftovers();
    if (state().status === 'signedOut' && (await vault.active())) {
      await vault.switchTo(null);
    }
  };

  const ready = (): Promise<void> =>
    (loading ??= load().then(
      () => {
        void inTurn(tidy).catch(console.warn).then(onChange);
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

  const leave = async (options: {keepOutbox: boolean}): Promise<void> => {
    await save(SIGNED_OUT);
    store.dispatch(sessionChanged(SIGNED_OUT));
    await accounts.close(options).then(tidy).catch(console.warn);
  };

  const signOut = (): Promise<void> => change(() => leave({keepOutbox: false}));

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
          await leave({keepOutbox: true});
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
      await api.call('deleteAccount');
      await signOut();
    },

    checkExpiry: () =>
      change(async () => {
        const {status, account} = state();
        const tokens = await vault.active();
        if (
          account &&
          status !== 'expired' &&
          tokens?.accountId !== account.id
        ) {
          const session: SessionState = {status: 'expired', account};
          await enter(session);
          await save(session);
        }
      }),
  };
};
