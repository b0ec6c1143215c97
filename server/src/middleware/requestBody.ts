import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../http/apiError';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const createSizeError = (): ApiError =>
  new ApiError('payload_too_large', `body: exceeds ${MAX_JSON_BODY_BYTES} bytes`);

// bodyLimit opens the body as a stream, after which the server cannot discard an unread remainder
// and the connection cannot carry another request. So it handles only a body of unknown length.
const limitChunkedBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: c => {
    c.header('Connection', 'close');
    throw createSizeError();
  },
});

/**
 * Receives the whole body before the route's authorization runs, so that a slow request cannot
 * outlast its token or its role. Skips multipart bodies: only the upload routes read those, under
 * their own limits, and they check access again afterwards.
 */
export const receiveBody: MiddlewareHandler = async (c, next) => {
  if (c.req.method === 'GET' || c.req.header('Content-Type')?.startsWith('multipart/form-data')) {
    return next();
  }
  if (Number(c.req.header('Content-Length')) > MAX_JSON_BODY_BYTES) {
    throw createSizeError();
  }
  if (c.req.header('Transfer-Encoding')) {
    return limitChunkedBody(c, next);
  }
  // Hono caches the result, so the route's validator reports a failed read.
  await Promise.allSettled([c.req.text()]);
  return next();
};
