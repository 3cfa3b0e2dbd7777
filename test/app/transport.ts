import {routes, type RouteName} from '@dosewren/domain';
import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import type {TestServer} from '../server/testServer';
import type {AppProcess} from './appProcess';

/**
 * The simulated result of a request. A number is the HTTP status of a proxy's HTML
 * page. `replyAfter` delays the reply to a request that the server has handled.
 */
export type RequestOutcome =
  | 'delivered'
  | 'requestLost'
  | 'replyLost'
  | 'repeated'
  | number
  | {replyAfter: Promise<unknown>};

/** A request that reached the server, whether or not its reply reached the phone. */
export type Exchange = {
  name: RouteName;
  path: string;
  requestBody: string;
  status: number;
  replyBody: string;
};

const routePatterns = Object.entries(routes).map(([name, {method, path}]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/]+')}$`, 'i'),
}));

/** Injects a phone's requests into `api`, without a socket. */
export const createTransport = (
  {api}: Pick<TestServer, 'api'>,
  isConnected: () => boolean,
) => {
  const queuedOutcomes: {name: RouteName; outcome: RequestOutcome}[] = [];

  const getNextOutcome = (
    name: RouteName,
    requestBody?: string,
  ): RequestOutcome => {
    const index = queuedOutcomes.findIndex(queued => queued.name === name);
    return index < 0
      ? transport.getOutcome(name, requestBody)
      : queuedOutcomes.splice(index, 1)[0]!.outcome;
  };

  const transport = {
    /** The route of every attempted request, in order. */
    sentRoutes: [] as RouteName[],
    getOutcome: (_name: RouteName, _requestBody?: string): RequestOutcome =>
      'delivered',
    onExchange: (_exchange: Exchange) => {},
    /** Overrides `getOutcome` for the next request to route `name`. */
    setNextOutcome: (name: RouteName, outcome: RequestOutcome) =>
      queuedOutcomes.push({name, outcome}),

    /** Delays the next reply of route `name` until the returned function is called. */
    delayNextReply: (name: RouteName) => {
      let releaseReply = () => {};
      transport.setNextOutcome(name, {
        replyAfter: new Promise<void>(resolve => (releaseReply = resolve)),
      });
      return releaseReply;
    },

    createAdapter:
      ({runStep}: AppProcess): AxiosAdapter =>
      async config => {
        const {name} = routePatterns.find(({pattern}) =>
          pattern.test(`${config.method} ${config.url}`),
        )!;
        const outcome = isConnected()
          ? getNextOutcome(name, config.data)
          : 'requestLost';

        const deliverRequest = async () => {
          const reply = await api.inject({
            method: routes[name].method,
            url: axios.getUri({...config, baseURL: ''}),
            headers: config.headers.toJSON() as Record<string, string>,
            payload: config.data,
          });
          transport.onExchange({
            name,
            path: config.url!,
            requestBody: config.data,
            status: reply.statusCode,
            replyBody: reply.body,
          });
          return {
            status: reply.statusCode,
            headers: reply.headers,
            data: reply.body,
          };
        };

        const reply = await runStep(`http.${name}`, async () => {
          transport.sentRoutes.push(name);
          if (typeof outcome === 'number') {
            return {status: outcome, headers: {}, data: '<html>Proxy</html>'};
          }
          if (outcome === 'replyLost' || outcome === 'repeated') {
            await deliverRequest();
          }
          if (outcome === 'replyLost' || outcome === 'requestLost') {
            throw new Error('Network Error');
          }
          return deliverRequest();
        });
        if (typeof outcome === 'object') {
          await outcome.replyAfter;
          await runStep('http.lateReply', async () => {});
        }
        return {...reply, statusText: '', config} as AxiosResponse;
      },
  };
  return transport;
};
