import {pino, type DestinationStream, type LevelWithSilent} from 'pino';
import type {Logger} from './dependencies';

/** Drivers quote addresses and query values in messages, so none is kept. */
const describeError = (error: unknown): object =>
  error instanceof Error
    ? {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        constraint: 'constraint' in error ? error.constraint : undefined,
        stack: error.stack?.replace(error.message, '').match(/^ +at .+/gm),
        cause: error.cause ? describeError(error.cause) : undefined,
      }
    : {type: typeof error};

/** Log an error as `logger.error({err}, 'What failed')`. */
export const createLogger = (
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger => pino({level, serializers: {err: describeError}}, destination);
