import type {Readable} from 'node:stream';
import type {
  RouteName,
  RouteReply,
  RouteRequest,
  routes,
} from '@dosewren/domain';
import type {CallerContext, RequestContext} from '../services/context';

type Handler<Name extends RouteName, Route = (typeof routes)[Name]> = (
  context: Route extends {isPublic: true} ? RequestContext : CallerContext,
  request: RouteRequest<Name>,
) => Promise<Route extends {fileType: string} ? Readable : RouteReply<Name>>;

/** A handler for each route of a table, such as `typeof doseRoutes`. */
export type Handlers<Table> = {
  [Name in keyof Table & RouteName]: Handler<Name>;
};
