import { createRoute } from '@hono/zod-openapi';
import { describeErrors } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireUser } from '../../middleware/authorization';
import { deleteAccount } from './service';

export const accountDeletionRouter = createRouter();

accountDeletionRouter.openapi(
  createRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    middleware: requireUser,
    responses: {
      204: { description: 'Every row and file of the account was deleted' },
      ...describeErrors('unauthorized', 'account_deleted', 'last_admin'),
    },
  }),
  async c => {
    await deleteAccount(c.var.dependencies, c.var.user);
    return c.body(null, 204);
  },
);
