import type { Error as ErrorBody, ErrorCode, LimitKind } from './schema.gen';

/** `unreachable`: no response came from the API itself. */
export type ApiErrorCode = ErrorCode | 'unreachable';

const TRANSIENT_CODES: ApiErrorCode[] = [
  'unreachable',
  'rate_limited',
  'internal',
  'unavailable',
  'storage_full',
];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly limit: LimitKind | null = null,
    readonly isAccountDeleted = false,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'requestId' in body;
}

/** A response without the API's error body comes from a proxy or a captive portal. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    const { code, message, limit, isAccountDeleted } = body;
    return new ApiError(code, message, status, limit, isAccountDeleted);
  }
  const code = status === 413 ? 'too_large' : 'unreachable';
  return new ApiError(code, `HTTP ${status} without an error body`, status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server refused the request itself, so a retry cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'unauthorized' &&
    !TRANSIENT_CODES.includes(error.code)
  );
}
