import {z} from 'zod';

export const errorStatuses = {
  invalid_input: 400,
  wrong_code: 400,
  own_invite: 400,
  unauthenticated: 401,
  no_access: 403,
  read_only: 403,
  not_found: 404,
  code_expired: 410,
  profile_missing: 409,
  undo_expired: 409,
  limit_reached: 409,
  edit_conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
  /** The dotted path of the value at fault. */
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A request that the rules do not allow. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}
