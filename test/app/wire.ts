import {routes, type RouteName} from '@dosewren/domain';
import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import type {TestServer} from '../server/testServer';
import type {AppProcess} from './appProcess';

/**
 * What becomes of a request. A number is the status of a proxy's own page, and
 * `replyAfter` holds back a reply that the server has already made.
 */
export type Fate =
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

const patterns = Object.entries(routes).map(([name, {method, path}]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/]+')}$`, 'i'),
}));

/** Carries a phone's requests to a test server, with no socket. */
export const createWire = (
  {api}: Pick<TestServer, 'api'>,
  isConnected: () => boolean,
) => {
  const planned: {name: RouteName; fate: Fate}[] = [];

  const getNextFate = (name: RouteName, requestBody?: string): Fate => {
    const index = planned.findIndex(plan => plan.name === name);
    return index < 0
      ? wire.fateOf(name, requestBody)
      : planned.splice(index, 1)[0]!.fate;
  };

  const wire = {
    /** Every request that the phone has tried, in order. */
    sent: [] as RouteName[],
    fateOf: (_name: RouteName, _requestBody?: string): Fate => 'delivered',
    onExchange: (_exchange: Exchange) => {},
    /** Decides the fate of the next request to one route. */
    once: (name: RouteName, fate: Fate) => planned.push({name, fate}),

    /** Holds back the next reply of a route, until the result is called. */
    hold: (name: RouteName) => {
      let release = () => {};
      wire.once(name, {
        replyAfter: new Promise<void>(resolve => (release = resolve)),
      });
      return release;
    },

    adapterFor:
      ({step}: AppProcess): AxiosAdapter =>
      async config => {
        const {name} = patterns.find(({pattern}) =>
          pattern.test(`${config.method} ${config.url}`),
        )!;
        const fate = isConnected()
          ? getNextFate(name, config.data)
          : 'requestLost';

        const deliver = async () => {
          const reply = await api.inject({
            method: routes[name].method,
            url: axios.getUri({...config, baseURL: ''}),
            headers: config.headers.toJSON() as Record<string, string>,
            payload: config.data,
          });
          wire.onExchange({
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

        const reply = await step(`http.${name}`, async () => {
          wire.sent.push(name);
          if (typeof fate === 'number') {
            return {status: fate, headers: {}, data: '<html>Proxy</html>'};
          }
          if (fate === 'replyLost' || fate === 'repeated') {
            await deliver();
          }
          if (fate === 'replyLost' || fate === 'requestLost') {
            throw new Error('Network Error');
          }
          return deliver();
        });
        if (typeof fate === 'object') {
          await fate.replyAfter;
          await step('http.lateReply', async () => {});
        }
        return {...reply, statusText: '', config} as AxiosResponse;
      },
  };
  return wire;
};
