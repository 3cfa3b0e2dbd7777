import {idSchema, routes, type Route, type RouteName} from '@dosewren/domain';
import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Dependencies} from '../dependencies';
import type {RequestContext} from '../services/context';
import {authenticate} from '../services/sessions';
import type {Caller} from '../store/sessionStore';
import {handlers} from './handlers';
import {schemaOf} from './openApi';

type Request = FastifyRequest<{Params: {patientId?: string}}>;
type AnyContext = RequestContext & {caller?: Caller};
/** Each handler was checked against its own route where it was declared. */
type AnyHandler = (context: AnyContext, request: unknown) => Promise<unknown>;

const bearerTokenOf = ({headers}: Request): string =>
  /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

const contextOf = async (
  dependencies: Dependencies,
  route: Route,
  request: Request,
): Promise<AnyContext> => {
  const context = {
    ...dependencies,
    now: dependencies.clock.now(),
    address: normalizeIP(request.ip),
  };
  if (route.isPublic) {
    return context;
  }
  // Callers are known before their input is judged, so this may be anything.
  const {patientId} = request.params;
  const isId = patientId !== undefined && idSchema.safeParse(patientId).success;
  return {
    ...context,
    caller: await authenticate(
      context,
      bearerTokenOf(request),
      isId ? patientId : null,
    ),
  };
};

export const registerRoutes = (
  api: FastifyInstance,
  dependencies: Dependencies,
): void => {
  api.decorateRequest('serviceContext');
  for (const [name, handler] of Object.entries(handlers)) {
    const route: Route = routes[name as RouteName];
    api.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      preValidation: async (request: Request) =>
        request.setDecorator(
          'serviceContext',
          await contextOf(dependencies, route, request),
        ),
      handler: async (request, reply) => {
        const result = await (handler as AnyHandler)(
          request.getDecorator('serviceContext'),
          request,
        );
        if (route.fileType) {
          reply.type(route.fileType);
        }
        return reply.code(result === undefined ? 204 : 200).send(result);
      },
    });
  }
};
