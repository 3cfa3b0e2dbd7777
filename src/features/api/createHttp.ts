import {
  errorReplySchema,
  routes,
  SERVER_TIME_HEADER,
  type ClockSample,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@dosewren/domain';
import axios, {type AxiosAdapter, type AxiosRequestConfig} from 'axios';
import type {Services} from '../../shared/ports/services';
import {AppError, type AppErrorCode} from './appError';

const TIMEOUT_MS = 15_000;

export type FileRouteName = {
  [Name in RouteName]: (typeof routes)[Name] extends {fileType: string}
    ? Name
    : never;
}[RouteName];

/** Single requests, which know nothing of the session. */
export type Http = {
  send<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name> | undefined,
    token?: string,
  ): Promise<RouteReply<Name>>;
  shareFile<Name extends FileRouteName>(
    name: Name,
    input: RouteInput<Name>,
    fileName: string,
    token: string,
    signal?: AbortSignal,
  ): Promise<void>;
};

type HttpOptions = {
  services: Pick<
    Services,
    'apiUrl' | 'clock' | 'lifecycle' | 'network' | 'sharing'
  >;
  adapter: AxiosAdapter | undefined;
  onClockSample: (sample: ClockSample) => void;
};

type Parts = {params?: Record<string, string>; query?: unknown; body?: unknown};

const requestOf = (
  name: RouteName,
  {params = {}, query, body}: Parts = {},
): AxiosRequestConfig => ({
  method: routes[name].method,
  url: routes[name].path.replace(/:(\w+)/g, (_, param: string) =>
    encodeURIComponent(String(params[param])),
  ),
  params: query,
  data: body,
});

const bearer = (token: string | undefined): Record<string, string> =>
  token ? {Authorization: `Bearer ${token}`} : {};

/** A download's body goes to a file, so only its status is known. */
const downloadErrors: Record<number, AppErrorCode> = {
  400: 'invalid_input',
  401: 'unauthenticated',
  403: 'no_access',
  429: 'rate_limited',
};

const throwUnreachable = (cause: unknown): never => {
  throw new AppError('unreachable', String(cause));
};

export const createHttp = ({
  services: {apiUrl, clock, lifecycle, network, sharing},
  adapter,
  onClockSample,
}: HttpOptions): Http => {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });

  // iOS misses network changes in the background, so there we try regardless.
  const checkOnline = (): void => {
    if (!network.isOnline() && lifecycle.isForeground()) {
      throwUnreachable('The phone is offline');
    }
  };

  const sampleClock = (serverTime: number, sentAt: number): void => {
    const receivedAt = clock.now();
    // Outside this range the app was suspended, or the clock set, in mid-request.
    const isPrompt = receivedAt >= sentAt && receivedAt - sentAt <= TIMEOUT_MS;
    if (serverTime > 0 && isPrompt) {
      // The server read its clock between `sentAt` and `receivedAt`.
      const phoneTime = Math.min(Math.max(serverTime, sentAt), receivedAt);
      onClockSample({phoneTime, serverTime});
    }
  };

  return {
    send: async (name, input, token) => {
      checkOnline();
      const request = requestOf(name, input as Parts | undefined);
      const sentAt = clock.now();
      const {status, headers, data} = await client
        .request({
          ...request,
          // axios would call an empty POST a form, which the server refuses.
          headers: {
            'Content-Type': request.data ? 'application/json' : false,
            ...bearer(token),
          },
        })
        .catch(throwUnreachable);
      sampleClock(Number(headers[SERVER_TIME_HEADER]), sentAt);

      if (status === 204) {
        return undefined;
      }
      if (status < 300 && typeof data === 'object') {
        return data;
      }
      // Any other shape is a proxy's page, which may not refuse or sign out.
      const {data: refusal} = errorReplySchema.safeParse(data);
      throw refusal
        ? new AppError(refusal.code, refusal.message, refusal.field)
        : new AppError('unavailable', `Unexpected reply with status ${status}`);
    },

    shareFile: async (name, input, fileName, token, signal) => {
      checkOnline();
      const route: Route & {fileType: string} = routes[name];
      const {status} = await sharing
        .shareDownload({
          url: client.getUri(requestOf(name, input as Parts)),
          headers: bearer(token),
          fileName,
          mimeType: route.fileType,
          signal,
        })
        .catch(throwUnreachable);
      if (status !== 200) {
        throw new AppError(downloadErrors[status] ?? 'unavailable');
      }
    },
  };
};
