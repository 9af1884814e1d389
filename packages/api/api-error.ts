import type { ErrorCode } from './types';

/** The server's error codes, and the failures that happen before it answers. */
export type ApiErrorCode = ErrorCode | 'server_unreachable' | 'request_timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'server_unreachable' || code === 'request_timeout';
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return isConnectionError(error) || code === 'internal_error' || code === 'rate_limited';
}
