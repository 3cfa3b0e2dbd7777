import type {z} from 'zod';
import {accountRoutes} from './account';
import {alertRoutes} from './alerts';
import {careRoutes} from './care';
import {doseRoutes} from './doses';
import {exportRoutes} from './exports';
import {homeRoutes} from './home';
import {medicineRoutes} from './medicines';
import {supportRoutes} from './support';

/** The whole API. The server registers it and the app's client calls it. */
export const routes = {
  ...accountRoutes,
  ...homeRoutes,
  ...medicineRoutes,
  ...doseRoutes,
  ...careRoutes,
  ...alertRoutes,
  ...supportRoutes,
  ...exportRoutes,
};
export type RouteName = keyof typeof routes;

type RouteOf<Name extends RouteName> = (typeof routes)[Name];
type PartOf<Name extends RouteName> = keyof RouteOf<Name> &
  ('params' | 'query' | 'body');

/** What a caller sends. */
export type RouteInput<Name extends RouteName> = {
  [Part in PartOf<Name>]: z.input<RouteOf<Name>[Part]>;
};

/** What a handler receives, once validated. */
export type RouteRequest<Name extends RouteName> = {
  [Part in PartOf<Name>]: z.output<RouteOf<Name>[Part]>;
};

export type RouteReply<Name extends RouteName> =
  RouteOf<Name> extends {response: infer Schema} ? z.output<Schema> : void;
