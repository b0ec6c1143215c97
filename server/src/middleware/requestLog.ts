import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { AppEnv } from '../http/router';

/** Logs the route pattern and never the URL, whose parameters may be private. */
export const logRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const startTime = performance.now();
  await next();
  c.var.dependencies.logger.info(
    {
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'request',
  );
};
