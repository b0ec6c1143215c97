import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { AppEnv } from './router';

export function getClientAddress(c: Context<AppEnv>): string {
  // The trusted proxy appends the last entry; the earlier entries come from the client.
  const forwardedAddress = c.var.dependencies.settings.trustProxy
    ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim()
    : undefined;
  return forwardedAddress ?? getConnInfo(c).remote.address ?? 'unknown';
}
