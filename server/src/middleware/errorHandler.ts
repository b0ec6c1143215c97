import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, STATUS_BY_ERROR_CODE } from '../http/apiError';
import type { AppEnv } from '../http/router';

// SQLite reports an exceeded quota or file size limit as SQLITE_IOERR_WRITE.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE'];

function getSystemErrorCode(error: Error): string | undefined {
  return 'code' in error ? String(error.code) : undefined;
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', `Content-Type: ${error.message}`);
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('validation_failed', `body: ${error.message}`);
  }
  if (DISK_FULL_CODES.includes(getSystemErrorCode(error) ?? '')) {
    return new ApiError('storage_full', 'The server has no free disk space', { cause: error });
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

/** Omits `error.message`: SMTP and parser messages quote addresses and user text. */
function describeCause(error: Error): Record<string, unknown> {
  const stackFrames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return { name: error.name, code: getSystemErrorCode(error), stackFrames };
}

export const handleError: ErrorHandler<AppEnv> = (error, c) => {
  const { code, message, cause } = convertToApiError(error);
  if (cause instanceof Error) {
    c.var.dependencies.logger.error({ code, cause: describeCause(cause) }, message);
  }
  return c.json({ code, message }, STATUS_BY_ERROR_CODE[code]);
};
