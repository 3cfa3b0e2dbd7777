import {MINUTE, SERVER_TIME_HEADER} from '@dosewren/domain';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import type {Dependencies} from '../dependencies';
import {tooManyRequests} from '../services/rateLimits';
import {refuseUnknownRoute, replyWithError} from './errors';
import {registerOpenApi} from './openApi';
import {registerRoutes} from './registerRoutes';

const BODY_LIMIT_BYTES = 64 * 1024;

export const buildApi = (dependencies: Dependencies): FastifyInstance => {
  const {clock, logger, settings, store} = dependencies;
  const stamp = (reply: FastifyReply): FastifyReply =>
    reply
      .header(SERVER_TIME_HEADER, clock.now())
      .header('cache-control', 'no-store');

  const api = Fastify({
    loggerInstance: logger,
    // Fastify's own lines hold the client's address and the whole URL.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: MINUTE,
    // The store outlives the API, so what arrives while closing can be served.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      replyWithError(error, request, stamp(reply)),
  });

  api.setValidatorCompiler(validatorCompiler);
  // Replies are typed, and tests parse them. Parsing here would only slow them.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(refuseUnknownRoute);
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    stamp(reply);
    if (isClosing) {
      // Kept alive, this connection would hold up the exit for over a minute.
      reply.header('connection', 'close');
    }
    done();
  });
  api.addHook('onResponse', ({log, method, routeOptions}, reply, done) => {
    const {statusCode: status, elapsedTime} = reply;
    log.info(
      {method, route: routeOptions.url, status, ms: Math.round(elapsedTime)},
      'Answered',
    );
    done();
  });

  registerOpenApi(api);
  api.get('/health', {schema: {hide: true}, logLevel: 'warn'}, async () => {
    await store.ping();
    return {status: 'ok'};
  });
  api.get('/v1/ping', {schema: {hide: true}, logLevel: 'warn'}, (_, reply) =>
    reply.code(204).send(),
  );
  api.register(async limited => {
    await limited.register(rateLimit, {
      max: settings.requestsPerMinute,
      timeWindow: MINUTE,
      errorResponseBuilder: tooManyRequests,
    });
    registerRoutes(limited, dependencies);
  });
  return api;
};
