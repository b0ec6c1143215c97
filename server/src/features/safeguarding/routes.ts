import { createRoute } from '@hono/zod-openapi';
import { COMMON_ERROR_CODES, describeErrors, describeJsonBody } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireStudent } from '../../middleware/authorization';
import { safeguardingMessageSchema } from './schemas';
import { sendSafeguardingMessage } from './service';

export const safeguardingRouter = createRouter();

safeguardingRouter.openapi(
  createRoute({
    operationId: 'sendSafeguardingMessage',
    method: 'post',
    path: '/safeguarding-messages',
    middleware: requireStudent,
    request: { body: describeJsonBody(safeguardingMessageSchema) },
    responses: {
      204: { description: 'The message was e-mailed to the safeguarding address and not stored' },
      ...describeErrors(...COMMON_ERROR_CODES, 'rate_limited', 'mail_unavailable'),
    },
  }),
  async c => {
    await sendSafeguardingMessage(c.var.dependencies, c.var.user, c.req.valid('json').message);
    return c.body(null, 204);
  },
);
