import {createHmac} from 'node:crypto';
import {
  DAY,
  HOUR,
  Refusal,
  type Instant,
  type RouteReply,
  type Tokens,
} from '@dosewren/domain';
import type {Caller, SessionKeys} from '../store/sessionStore';
import type {CallerContext, Context} from './context';
import {hashOf, newId, newSecret} from './secrets';

const TOKEN_LIFE = HOUR;
const IDLE_SESSION_LIFE = 400 * DAY;

const signedOut = (): Refusal =>
  new Refusal('unauthenticated', 'The token is unknown or has expired.');

/**
 * The next tokens follow from the refresh token that asks for them, and that
 * token works until its successor is used. So a refresh that is repeated, raced
 * or delivered late gives the same tokens, and never signs the phone out.
 */
const tokensAfter = (
  refreshToken: string,
  salt: string,
  now: Instant,
): {tokens: Tokens; keys: SessionKeys} => {
  const derive = (purpose: string) =>
    createHmac('sha256', salt)
      .update(`${purpose} ${refreshToken}`)
      .digest('base64url');
  const tokens = {
    sessionToken: derive('session'),
    refreshToken: derive('refresh'),
  };
  return {
    tokens,
    keys: {
      tokenHash: hashOf(tokens.sessionToken),
      tokenExpiresAt: now + TOKEN_LIFE,
      refreshHash: hashOf(tokens.refreshToken),
      previousRefreshHash: hashOf(refreshToken),
      expiresAt: now + IDLE_SESSION_LIFE,
    },
  };
};

/** Signs in an address that has been proved, making its account if it is new. */
export const openSession = (
  {store, now}: Context,
  email: string,
): Promise<RouteReply<'signIn'>> =>
  store.transaction(async tx => {
    const {id} = await tx.accounts.findOrAdd({
      id: newId(),
      email,
      createdAt: now,
    });
    const salt = newSecret();
    const {tokens, keys} = tokensAfter(newSecret(), salt, now);
    const [patient] = await Promise.all([
      tx.patients.find(id),
      tx.sessions.add({
        ...keys,
        id: newId(),
        accountId: id,
        salt,
        pushToken: null,
        createdAt: now,
      }),
    ]);
    return {...tokens, account: {id, email, hasProfile: patient !== undefined}};
  });

export const refreshSession = (
  {store, now}: Context,
  refreshToken: string,
): Promise<Tokens> =>
  store.transaction(async tx => {
    const session = await tx.sessions.lockByRefreshHash(hashOf(refreshToken));
    if (!session || session.expiresAt <= now) {
      throw signedOut();
    }
    const {tokens, keys} = tokensAfter(refreshToken, session.salt, now);
    await tx.sessions.setKeys(session.id, keys);
    return tokens;
  });

export const authenticate = async (
  {store, now}: Context,
  sessionToken: string,
  patientId: string | null,
): Promise<Caller> => {
  const caller = await store.sessions.findCaller(
    hashOf(sessionToken),
    patientId,
    now,
  );
  if (!caller) {
    throw signedOut();
  }
  return caller;
};

export const setPushToken = (
  {store, caller}: CallerContext,
  pushToken: string | null,
): Promise<void> =>
  store.transaction(async tx => {
    // A phone that changed hands must not get its last user's alerts.
    if (pushToken !== null) {
      await tx.sessions.releasePushToken(pushToken);
    }
    await tx.sessions.setPushToken(caller.sessionId, pushToken);
  });
