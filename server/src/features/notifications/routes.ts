import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireUser } from '../../middleware/authorization';
import { acknowledgementSchema, NOTIFICATION_PAGE_SIZE, notificationSchema } from './schemas';
import { acknowledgeNotifications, listUndeliveredNotifications } from './service';

export const notificationsRouter = createRouter();

notificationsRouter.openapi(
  createRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    middleware: requireUser,
    responses: {
      200: describeJson(
        z.array(notificationSchema),
        `The oldest ${NOTIFICATION_PAGE_SIZE} unacknowledged notifications`,
      ),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listUndeliveredNotifications(c.var.dependencies.database, c.var.user.id), 200),
);

notificationsRouter.openapi(
  createRoute({
    operationId: 'acknowledgeNotifications',
    method: 'post',
    path: '/notifications/acknowledgements',
    middleware: requireUser,
    request: { body: describeJsonBody(acknowledgementSchema) },
    responses: {
      204: { description: 'The notifications are no longer listed' },
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const { notificationIds } = c.req.valid('json');
    acknowledgeNotifications(c.var.dependencies, c.var.user.id, notificationIds);
    return c.body(null, 204);
  },
);
