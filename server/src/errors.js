import { MAX_BODY_BYTES } from '@daymoon/domain';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  batch_too_large: 400,
  unknown_provider: 400,
  self_invite: 400,
  owner_id_required: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_recovery_code: 401,
  invalid_id_token: 401,
  email_not_verified: 401,
  wrong_password: 403,
  action_not_allowed: 403,
  invite_code_required: 403,
  invalid_invite_code: 403,
  invite_code_attempts_exceeded: 403,
  not_found: 404,
  calendar_not_found: 404,
  email_taken: 409,
  already_shared: 409,
  share_ended: 409,
  share_limit_exceeded: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  provider_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { headers = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.headers = headers;
  }

  toResponseBody() {
    return { error: { code: this.code, message: this.message } };
  }
}

export function createUnauthorizedError() {
  return new ApiError('unauthorized', 'The Authorization header must hold a valid bearer token', {
    headers: { 'www-authenticate': 'Bearer' },
  });
}

export function createBodyTooLargeError() {
  return new ApiError('body_too_large', `body must be at most 1 MB (${MAX_BODY_BYTES} bytes)`);
}

/** Formats a zod issue as `path.to.field: message`. */
export function formatIssue({ path, message }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
