import { createRoute, z } from '@hono/zod-openapi';
import { describeJson } from '../../http/openApi';
import { createRouter } from '../../http/router';

export const healthRouter = createRouter();

healthRouter.openapi(
  createRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    security: [],
    responses: {
      200: describeJson(z.object({ status: z.literal('ok') }), 'The server is running'),
    },
  }),
  c => c.json({ status: 'ok' as const }, 200),
);
