import { cors } from 'hono/cors';
import { createApp } from '../src/app';
import type { Dependencies } from '../src/dependencies';
import { findOrCreateUser, serializeUser } from '../src/features/account/service';
import { issueToken } from '../src/features/auth/tokens';
import { createRouter, type Router } from '../src/http/router';
import { DEMO_ACCOUNTS } from './demo/accounts';

/** Wraps the production app with CORS for the browser preview and with the demo sign-in. */
export function createDevApp(dependencies: Dependencies): Router {
  const productionApp = createApp(dependencies);
  const app = createRouter();
  app.use(cors({ exposeHeaders: ['Content-Disposition'] }));

  app.get('/dev/demo-accounts', c => c.json(Object.values(DEMO_ACCOUNTS)));
  app.post('/dev/demo-accounts/:email/token', c => {
    const account = Object.values(DEMO_ACCOUNTS).find(
      ({ email }) => email === c.req.param('email'),
    );
    if (!account) {
      return c.notFound();
    }
    const user = findOrCreateUser(dependencies, account.email);
    return c.json({
      token: issueToken(dependencies, user.id),
      user: serializeUser(dependencies.database, user),
    });
  });

  app.all('*', c => productionApp.fetch(c.req.raw, c.env));
  return app;
}
