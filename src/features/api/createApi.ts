import {
  routes,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@dosewren/domain';
import {AppError, hasCode} from './appError';
import type {FileRouteName, Http} from './createHttp';
import type {AccountTokens, TokenVault} from './createTokenVault';

type InputArgument<Name extends RouteName> =
  keyof RouteInput<Name> extends never ? [] : [input: RouteInput<Name>];

/** The server's routes, as the signed-in account. Rejects with an `AppError`. */
export type Api = {
  call<Name extends RouteName>(
    name: Name,
    ...input: InputArgument<Name>
  ): Promise<RouteReply<Name>>;
  /** Downloads a file and offers it in the share sheet. */
  shareFile<Name extends FileRouteName>(
    name: Name,
    input: RouteInput<Name>,
    fileName: string,
    signal?: AbortSignal,
  ): Promise<void>;
};

type ApiOptions = {
  http: Http;
  vault: TokenVault;
  accountId: () => string | null;
  onSessionEnd: () => void;
  onNoAccess: (patientId: string) => void;
};

export const createApi = ({
  http,
  vault,
  accountId,
  onSessionEnd,
  onNoAccess,
}: ApiOptions): Api => {
  let refreshing: Promise<void> | undefined;

  const assertStill = (caller: string | null): void => {
    if (caller === null || caller !== accountId()) {
      throw new AppError('unauthenticated');
    }
  };

  const tokensOf = async (caller: string | null): Promise<AccountTokens> => {
    const tokens = await vault.active();
    assertStill(caller);
    if (tokens?.accountId !== caller) {
      onSessionEnd();
      throw new AppError('unauthenticated');
    }
    return tokens;
  };

  const refresh = async (stale: AccountTokens): Promise<void> => {
    if ((await vault.active()) !== stale) {
      return;
    }
    const renewed = await http
      .send('refreshSession', {body: {refreshToken: stale.refreshToken}})
      .catch((error: unknown) => {
        if (hasCode(error, 'unauthenticated')) {
          return null;
        }
        // Any other failure is the refresh's own, not a verdict on the request.
        throw hasCode(error, 'unreachable')
          ? error
          : new AppError('unavailable');
      });
    await vault.replace(stale, renewed && {...stale, ...renewed});
  };

  const authorised = async <Reply>(
    input: {params?: {patientId?: string}} | undefined,
    attempt: (sessionToken: string) => Promise<Reply>,
  ): Promise<Reply> => {
    const caller = accountId();
    const tokens = await tokensOf(caller);
    try {
      const reply = await attempt(tokens.sessionToken).catch(async error => {
        if (!hasCode(error, 'unauthenticated')) {
          throw error;
        }
        await (refreshing ??= refresh(tokens).finally(() => {
          refreshing = undefined;
        }));
        return attempt((await tokensOf(caller)).sessionToken);
      });
      assertStill(caller);
      return reply;
    } catch (error) {
      assertStill(caller);
      if (hasCode(error, 'no_access') && input?.params?.patientId) {
        onNoAccess(input.params.patientId);
      }
      throw error;
    }
  };

  return {
    call: (name, ...[input]) => {
      const route: Route = routes[name];
      return route.isPublic
        ? http.send(name, input)
        : authorised(input, token => http.send(name, input, token));
    },
    shareFile: (name, input, fileName, signal) =>
      authorised(input, token =>
        http.shareFile(name, input, fileName, token, signal),
      ),
  };
};
