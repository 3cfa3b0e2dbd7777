import {errorStatuses, Refusal, type ErrorReply} from '@dosewren/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isStoreUnavailable} from '../store/store';

const describeError = (error: FastifyError): ErrorReply => {
  if (error instanceof Refusal) {
    return {code: error.code, message: error.message, field: error.field};
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    return {
      code: 'invalid_input',
      message: issue.message ?? error.message,
      field: issue.instancePath.slice(1).replaceAll('/', '.') || undefined,
    };
  }
  if (error.statusCode === errorStatuses.too_large) {
    return {code: 'too_large', message: error.message};
  }
  if (error.statusCode && error.statusCode < 500) {
    return {code: 'invalid_input', message: error.message};
  }
  return isStoreUnavailable(error)
    ? {code: 'unavailable', message: 'The database is unavailable. Try again.'}
    : {code: 'internal', message: 'The server failed.'};
};

export const replyWithError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const body = describeError(error);
  const status = errorStatuses[body.code];
  if (status >= 500) {
    request.log.error({err: error}, 'A request failed');
  }
  reply.code(status).type('application/json').send(body);
};

export const refuseUnknownRoute = (): never => {
  throw new Refusal('not_found', 'There is no such route.');
};
