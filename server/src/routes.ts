import { accountRouter } from './features/account/routes';
import { authRouter } from './features/auth/routes';
import { contentRouter } from './features/content/routes';
import { healthRouter } from './features/health/routes';
import { pathRouter } from './features/path/routes';
import { syncRouter } from './features/sync/routes';
import { createRouter, type Router } from './http/router';

export function createApiRouter(): Router {
  const router = createRouter();
  router.route('/', accountRouter);
  router.route('/', authRouter);
  router.route('/', contentRouter);
  router.route('/', healthRouter);
  router.route('/', pathRouter);
  router.route('/', syncRouter);
  return router;
}
