import {z} from 'zod';

const STATUS_CODE_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  signed_in_elsewhere: 401,
  suspended: 403,
  user_unavailable: 403,
  forbidden: 403,
  not_found: 404,
  event_full: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,

  code_incorrect: 422,
  code_expired: 422,
  profile_required: 422,
  underage: 422,
  birth_date_locked: 422,
  gender_change_too_soon: 422,
  mode_disabled: 422,
  video_too_long: 422,
  upload_unavailable: 422,

  event_ended: 422,
  event_cancelled: 422,
  end_in_past: 422,
  nonexistent_local_time: 422,
  capacity_below_attendance: 422,
  already_reviewed: 422,
  changed_since_viewed: 422,

  invite_invalid: 422,
  banned: 422,
  timed_out: 422,
  posting_restricted: 422,
  tribe_closed: 422,
  message_unavailable: 422,
  limit_reached: 422,

  recipient_offline: 422,
  key_changed: 422,
  undecryptable: 422,

  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_CODE_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_CODE_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** The request field that caused the error. */
    field: z.string().optional(),
    /** Which of several rules behind one code applied, such as `slow_mode` for `rate_limited`. */
    rule: z.string().optional(),
    /** A moderator's explanation, written for the user. */
    reason: z.string().optional(),
    retryAfterSeconds: z.number().optional(),
    remainingAttemptCount: z.number().optional(),
  })
  .meta({id: 'Error'});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** A refusal: thrown by the server, sent as an `ErrorBody`, and thrown again by clients. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODE_BY_ERROR_CODE[code];
    this.details = details;
  }

  static fromBody({code, message, ...details}: ErrorBody) {
    return new ApiError(code, message, details);
  }

  toBody(): ErrorBody {
    return {code: this.code, message: this.message, ...this.details};
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]) {
  return error instanceof ApiError && codes.includes(error.code);
}
