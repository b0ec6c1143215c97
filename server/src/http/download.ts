import { serveStatic } from '@hono/node-server/serve-static';
import type { Context } from 'hono';
import { ApiError } from './apiError';
import type { AppEnv } from './router';

/** Streams a stored file, with Range support. The caller has already checked its ownership. */
export async function sendStoredFile(
  c: Context<AppEnv>,
  { storageKey, contentType }: { storageKey: string; contentType: string },
): Promise<Response> {
  const serveFile = serveStatic<AppEnv>({
    path: c.var.dependencies.mediaStorage.getFilePath(storageKey),
  });
  const response = await serveFile(c as Context<AppEnv, string>, () => Promise.resolve());
  if (!response) {
    throw new ApiError('not_found', `storageKey ${storageKey} has no file`);
  }
  response.headers.set('Content-Type', contentType);
  response.headers.set('Accept-Ranges', 'bytes');
  return response;
}
