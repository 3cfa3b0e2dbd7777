import {errorReplySchema, type Route} from '@dosewren/domain';
import swagger from '@fastify/swagger';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';

const noContent = {204: z.undefined().describe('No content')};

const successesOf = ({response, fileType}: Route): object => {
  if (fileType) {
    return {
      200: {description: 'A file', content: {[fileType]: {schema: z.file()}}},
    };
  }
  if (response instanceof z.ZodOptional) {
    return {200: response.unwrap(), ...noContent};
  }
  return response ? {200: response} : noContent;
};

/** What Fastify validates a request by, and what the document says of it. */
export const schemaOf = (name: string, route: Route): FastifySchema => ({
  operationId: name,
  summary: route.summary,
  security: route.isPublic ? [] : [{session: []}],
  ...(route.params && {params: route.params}),
  ...(route.query && {querystring: route.query}),
  ...(route.body && {body: route.body}),
  response: {...successesOf(route), default: errorReplySchema},
});

export const registerOpenApi = (api: FastifyInstance): void => {
  api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Dosewren', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', {schema: {hide: true}}, async () => api.swagger());
};
