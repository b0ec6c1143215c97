import { createRoute } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireStudent } from '../../middleware/authorization';
import { practiceActionSchema, syncRequestSchema, syncResponseSchema } from './schemas';
import { syncActions } from './service';

export const syncRouter = createRouter();

syncRouter.openAPIRegistry.register('PracticeAction', practiceActionSchema);

syncRouter.openapi(
  createRoute({
    operationId: 'syncActions',
    method: 'post',
    path: '/sync',
    middleware: requireStudent,
    request: { body: describeJsonBody(syncRequestSchema) },
    responses: {
      200: describeJson(
        syncResponseSchema,
        'The result of each action, and the practice state after all of them',
      ),
      ...describeErrors(...COMMON_ERROR_CODES, 'payload_too_large'),
    },
  }),
  c => c.json(syncActions(c.var.dependencies, c.var.user, c.req.valid('json')), 200),
);
