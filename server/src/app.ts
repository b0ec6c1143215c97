import type { Dependencies } from './dependencies';
import { ApiError } from './http/apiError';
import { createRouter, type Router } from './http/router';
import { handleError } from './middleware/errorHandler';
import { receiveBody } from './middleware/requestBody';
import { logRequest } from './middleware/requestLog';
import { createApiRouter } from './routes';

export function createApp(dependencies: Dependencies): Router {
  const app = createRouter();
  app.use((c, next) => {
    c.set('dependencies', dependencies);
    // A phone's HTTP cache would otherwise keep private responses after sign-out.
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });
  app.use(logRequest, receiveBody);
  app.route('/', createApiRouter());
  app.notFound(c => handleError(new ApiError('not_found', 'No route matches the request'), c));
  app.onError(handleError);
  return app;
}
