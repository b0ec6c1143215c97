import type { ContentfulStatusCode } from 'hono/utils/http-status';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  sign_in_code_invalid: 400,
  unauthorized: 401,
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  invite_code_unknown: 404,
  role_locked: 409,
  check_in_required: 409,
  review_not_open: 409,
  review_already_submitted: 409,
  slot_taken: 409,
  slot_overlap: 409,
  slot_booked: 409,
  session_same_day: 409,
  session_week_full: 409,
  session_too_soon: 409,
  session_too_far_ahead: 409,
  session_not_scheduled: 409,
  material_limit_reached: 409,
  week_incomplete: 409,
  week_out_of_order: 409,
  week_in_use: 409,
  email_in_use: 409,
  last_admin: 409,
  invite_code_used: 409,
  invite_code_limit_reached: 409,
  already_linked: 409,
  invite_code_expired: 410,
  recording_deleted: 410,
  payload_too_large: 413,
  recording_quota_exceeded: 413,
  unsupported_media_type: 415,
  sign_in_locked: 429,
  sign_in_code_rate_limited: 429,
  invite_code_rate_limited: 429,
  reminder_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_full: 507,
} as const satisfies Record<string, ContentfulStatusCode>;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `message` is sent to the client, so it names fields and ids but holds no user text. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
