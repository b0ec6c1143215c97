import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { weekNumberParamsSchema } from '../../http/schemas';
import { requireStudent } from '../../middleware/authorization';
import { listReviews, submitReview } from './reviews';
import {
  checkInAnswersSchema,
  pathSchema,
  reviewAnswersSchema,
  weeklyReviewSchema,
} from './schemas';
import { loadPath, submitCheckIn } from './service';

export const pathRouter = createRouter();

pathRouter.openapi(
  createRoute({
    operationId: 'submitCheckIn',
    method: 'put',
    path: '/check-in',
    middleware: requireStudent,
    request: { body: describeJsonBody(z.object({ answers: checkInAnswersSchema })) },
    responses: {
      200: describeJson(pathSchema, 'The path, with week 1 open'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(submitCheckIn(c.var.dependencies, c.var.user, c.req.valid('json').answers), 200),
);

pathRouter.openapi(
  createRoute({
    operationId: 'getPath',
    method: 'get',
    path: '/path',
    middleware: requireStudent,
    responses: {
      200: describeJson(pathSchema, 'The path; a newly published week is opened first'),
      ...describeErrors(...COMMON_ERROR_CODES, 'check_in_required'),
    },
  }),
  c => c.json(loadPath(c.var.dependencies, c.var.user), 200),
);

pathRouter.openapi(
  createRoute({
    operationId: 'listReviews',
    method: 'get',
    path: '/reviews',
    middleware: requireStudent,
    responses: {
      200: describeJson(z.array(weeklyReviewSchema), 'One review per closed week'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listReviews(c.var.dependencies.database, c.var.user.id), 200),
);

pathRouter.openapi(
  createRoute({
    operationId: 'submitReview',
    method: 'put',
    path: '/reviews/{weekNumber}',
    middleware: requireStudent,
    request: {
      params: weekNumberParamsSchema,
      body: describeJsonBody(z.object({ answers: reviewAnswersSchema })),
    },
    responses: {
      200: describeJson(pathSchema, 'The path, with the week closed'),
      ...describeErrors(...COMMON_ERROR_CODES, 'review_not_open', 'review_already_submitted'),
    },
  }),
  c => {
    const { weekNumber } = c.req.valid('param');
    const { answers } = c.req.valid('json');
    return c.json(submitReview(c.var.dependencies, c.var.user, weekNumber, answers), 200);
  },
);
