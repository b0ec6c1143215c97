import { AxiosError, isCancel } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated';

/** The server's codes, and three for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertToApiError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const { response, code, message } = error;
  if (response) {
    // A reverse proxy answers with its own page, which has no code.
    return new ApiError(
      response.data?.code ?? (response.status === 413 ? 'payload_too_large' : 'internal_error'),
      response.status,
      response.data?.message ?? message,
    );
  }
  if (isCancel(error)) {
    return new ApiError('cancelled', null, message);
  }
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error', null, message);
}
