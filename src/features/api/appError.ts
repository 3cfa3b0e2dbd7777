import {errorStatuses, type ErrorCode} from '@dosewren/domain';
import type {z} from 'zod';

/**
 * `unreachable` means that no reply came, so the request may have counted.
 * `storage` means that the phone's disk or keychain failed.
 */
export type AppErrorCode = ErrorCode | 'unreachable' | 'storage';

/** What every command and query rejects with. `format.error` words it. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** The dotted path of the value at fault. */
  readonly field: string | undefined;

  constructor(code: AppErrorCode, message: string = code, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export const hasCode = (error: unknown, code: AppErrorCode): boolean =>
  error instanceof AppError && error.code === code;

/** True when the server has said no, and would say so again. */
export const isRefusal = (
  error: unknown,
): error is AppError & {code: ErrorCode} => {
  if (!(error instanceof AppError)) {
    return false;
  }
  switch (error.code) {
    case 'unreachable':
    case 'storage':
    case 'unauthenticated':
    case 'rate_limited':
      return false;
    default:
      return errorStatuses[error.code] < 500;
  }
};

export const throwStorageError = (cause: unknown): never => {
  throw new AppError('storage', String(cause));
};

/** Refuses on the phone what the server would refuse, perhaps weeks later. */
export const checked = <Value>(
  schema: z.ZodType<Value>,
  value: Value,
): Value => {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new AppError('invalid_input', issue?.message, issue?.path.join('.'));
  }
  return result.data;
};
