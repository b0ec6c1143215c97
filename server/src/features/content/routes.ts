import { createRoute } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { COMMON_ERROR_CODES, describeErrors, describeJson } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireUser } from '../../middleware/authorization';
import { getContentVersion } from './contentVersion';
import { contentSchema } from './schemas';
import { getPublishedContent } from './service';

export const contentRouter = createRouter();

contentRouter.use('/content', compress());

contentRouter.openapi(
  createRoute({
    operationId: 'getContent',
    method: 'get',
    path: '/content',
    middleware: requireUser,
    responses: {
      200: describeJson(contentSchema, 'The published weeks and the libraries; no drafts'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const { database } = c.var.dependencies;
    return c.json({ version: getContentVersion(database), ...getPublishedContent(database) }, 200);
  },
);
