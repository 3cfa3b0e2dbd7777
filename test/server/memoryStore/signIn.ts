import type {RateLimitStore} from '../../../server/src/store/rateLimitStore';
import type {SessionStore} from '../../../server/src/store/sessionStore';
import type {SignInCodeStore} from '../../../server/src/store/signInCodeStore';
import {findActiveLink} from './careLinks';
import {removeWhere, update, where, type Rows} from './rows';

export const createSessionStore = (rows: Rows): SessionStore => ({
  add: async session => {
    rows.sessions.set(session.id, session);
  },
  findCaller: async (tokenHash, patientId, now) => {
    const [session] = where(
      rows.sessions,
      row => row.tokenHash === tokenHash && row.tokenExpiresAt > now,
    );
    if (!session) {
      return undefined;
    }
    const {id: sessionId, accountId} = session;
    const id = patientId ?? accountId;
    return {
      sessionId,
      accountId,
      patient: rows.patients.get(id) ?? null,
      canRecord: findActiveLink(rows, id, accountId)?.canRecord ?? null,
    };
  },
  lockByRefreshHash: async hash =>
    where(
      rows.sessions,
      row => row.refreshHash === hash || row.previousRefreshHash === hash,
    )[0],
  setKeys: async (id, keys) => update(rows.sessions, id, () => keys),
  setPushToken: async (id, pushToken) =>
    update(rows.sessions, id, () => ({pushToken})),
  releasePushToken: async pushToken =>
    where(rows.sessions, row => row.pushToken === pushToken).forEach(({id}) =>
      update(rows.sessions, id, () => ({pushToken: null})),
    ),
  remove: async id => {
    rows.sessions.delete(id);
  },
  removeExpired: async now =>
    removeWhere(rows.sessions, ({expiresAt}) => expiresAt <= now),
});

export const createSignInCodeStore = ({
  signInCodes,
}: Rows): SignInCodeStore => ({
  save: async code => {
    signInCodes.set(code.emailHash, code);
  },
  countTry: async emailHash => {
    update(signInCodes, emailHash, ({tries}) => ({tries: tries + 1}));
    return signInCodes.get(emailHash);
  },
  remove: async emailHash => signInCodes.delete(emailHash),
  removeExpired: async now =>
    removeWhere(signInCodes, ({expiresAt}) => expiresAt <= now),
});

export const createRateLimitStore = ({rateLimits}: Rows): RateLimitStore => ({
  count: async (window, now) => {
    const key = `${window.name} ${window.subject}`;
    const stored = rateLimits.get(key);
    const open = stored && stored.endsAt > now ? stored : {...window, count: 0};
    rateLimits.set(key, {...open, count: open.count + 1});
    return open.count + 1;
  },
  remove: async subjects =>
    removeWhere(rateLimits, ({subject}) => subjects.includes(subject)),
  removeExpired: async now =>
    removeWhere(rateLimits, ({endsAt}) => endsAt <= now),
});
