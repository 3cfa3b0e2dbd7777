import {
  errorStatuses,
  routes,
  type Account,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@dosewren/domain';
import type {FastifyInstance} from 'fastify';
import type {Dependencies} from '../../../server/src/dependencies';
import {
  openSession,
  refreshSession,
} from '../../../server/src/services/sessions';

/** Someone who uses the real routes with no phone. A refusal throws. */
export type ApiUser = Account & {
  now(): number;
  call<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name>,
  ): Promise<RouteReply<Name>>;
};

type Parts = {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
};

export const signInApiUser = async (
  {api, dependencies}: {api: FastifyInstance; dependencies: Dependencies},
  email: string,
): Promise<ApiUser> => {
  const {now} = dependencies.clock;
  const context = () => ({...dependencies, now: now()});
  const {account, ...firstTokens} = await openSession(context(), email);
  let tokens = firstTokens;

  const send = (name: RouteName, {params, query, body}: Parts = {}) =>
    api.inject({
      method: routes[name].method,
      url: routes[name].path.replace(/:(\w+)/g, (_, key) => `${params?.[key]}`),
      headers: {authorization: `Bearer ${tokens.sessionToken}`},
      query,
      body,
    });

  return {
    ...account,
    now,
    call: async (name, input) => {
      let reply = await send(name, input as Parts);
      if (reply.statusCode === errorStatuses.unauthenticated) {
        tokens = await refreshSession(context(), tokens.refreshToken);
        reply = await send(name, input as Parts);
      }
      if (reply.statusCode >= 400) {
        throw new Error(`${name} gave ${reply.statusCode}: ${reply.body}`);
      }
      return reply.body ? JSON.parse(reply.body) : undefined;
    },
  };
};
