import assert from 'node:assert';
import {
  errorReplySchema,
  errorStatuses,
  Refusal,
  routes,
  type NewProfile,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@dosewren/domain';
import type {TestServer} from './testServer';

type AnyInput = {params?: object; query?: object; body?: unknown};

/** Sends whatever it is given to a route, and gives the raw reply. */
export const send = (
  {api}: Pick<TestServer, 'api'>,
  name: RouteName,
  {params = {}, query = {}, body}: AnyInput = {},
  sessionToken?: string,
) =>
  api.inject({
    method: routes[name].method,
    url: routes[name].path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(Reflect.get(params, key)),
    ),
    query: Object.fromEntries(
      Object.entries(query).filter(([, value]) => value !== undefined),
    ),
    headers: {
      ...(sessionToken && {authorization: `Bearer ${sessionToken}`}),
      ...(body !== undefined && {'content-type': 'application/json'}),
    },
    payload: JSON.stringify(body),
  });

/** Throws a refusal as a `Refusal`, and holds every reply to the contract. */
export const call = async <Name extends RouteName>(
  server: Pick<TestServer, 'api'>,
  name: Name,
  input?: RouteInput<Name>,
  sessionToken?: string,
): Promise<RouteReply<Name>> => {
  const {statusCode, body} = await send(server, name, input, sessionToken);
  const reply = body ? JSON.parse(body) : undefined;
  if (statusCode >= 400) {
    const {code, message, field} = errorReplySchema.parse(reply);
    assert.equal(statusCode, errorStatuses[code]);
    throw new Refusal(code, message, field);
  }
  // Parsing drops what the contract does not name, so a leaked field differs.
  assert.deepEqual((routes[name] as Route).response?.parse(reply), reply);
  return reply;
};

/** Signs in by mailed code. Like the app, it refreshes once on a 401. */
export const signIn = async (server: TestServer, email: string) => {
  await call(server, 'requestSignInCode', {body: {email}});
  const code = server.codeFor(email);
  const {account, ...tokens} = await call(server, 'signIn', {
    body: {email, code},
  });
  const refresh = async () => {
    Object.assign(tokens, await call(server, 'refreshSession', {body: tokens}));
  };
  return {
    ...account,
    tokens,
    refresh,
    call: <Name extends RouteName>(name: Name, input?: RouteInput<Name>) => {
      const attempt = () => call(server, name, input, tokens.sessionToken);
      return attempt().catch(error =>
        error.code === 'unauthenticated'
          ? refresh().then(attempt)
          : Promise.reject(error),
      );
    },
  };
};
export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Signs in as name@example.com, and saves a profile in New York. */
export const signUp = async (
  server: TestServer,
  name: string,
  profile?: Partial<NewProfile>,
): Promise<TestUser> => {
  const user = await signIn(server, `${name.toLowerCase()}@example.com`);
  await user.call('createProfile', {
    body: {
      displayName: name,
      timeZone: 'America/New_York',
      language: 'en',
      uses24HourClock: true,
      ...profile,
    },
  });
  return {...user, hasProfile: true};
};

/** The code that a call is refused with, or `accepted`. */
export const outcomeOf = (attempt: Promise<unknown>): Promise<string> =>
  attempt.then(
    () => 'accepted',
    error => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );
