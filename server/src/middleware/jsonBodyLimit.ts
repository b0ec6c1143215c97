import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../http/apiError';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const limitBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw new ApiError('payload_too_large', `body: exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  },
});

/** Skips multipart bodies: only the upload routes read those, under their own limits. */
export const limitJsonBody: MiddlewareHandler = (c, next) => {
  const isExempt =
    c.req.method === 'GET' || c.req.header('Content-Type')?.startsWith('multipart/form-data');
  return isExempt ? next() : limitBody(c, next);
};
