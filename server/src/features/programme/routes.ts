import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { weekNumberParamsSchema } from '../../http/schemas';
import { requireAdmin } from '../../middleware/authorization';
import { createPractice, deletePractice, updatePractice } from './practiceEditing';
import { publishWeek, unpublishWeek } from './publishing';
import {
  editableWeekSchema,
  hadithInputSchema,
  practiceInputSchema,
  practiceParamsSchema,
  seerahChapterInputSchema,
  weekOverviewInputSchema,
  weekSummarySchema,
} from './schemas';
import { getEditableWeek, listWeekSummaries } from './service';
import { saveSeerahChapter, saveWeekHadith, saveWeekOverview } from './weekEditing';

const WEEK_RESPONSES = {
  200: describeJson(editableWeekSchema, 'The current state of the week'),
  ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
};

export const programmeRouter = createRouter();

programmeRouter.openapi(
  createRoute({
    operationId: 'listWeekSummaries',
    method: 'get',
    path: '/admin/weeks',
    middleware: requireAdmin,
    responses: {
      200: describeJson(z.array(weekSummarySchema), 'Every week, drafts included'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listWeekSummaries(c.var.dependencies.database), 200),
);

programmeRouter.openapi(
  createRoute({
    operationId: 'getEditableWeek',
    method: 'get',
    path: '/admin/weeks/{weekNumber}',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema },
    responses: WEEK_RESPONSES,
  }),
  c => c.json(getEditableWeek(c.var.dependencies.database, c.req.valid('param').weekNumber), 200),
);

programmeRouter.openapi(
  createRoute({
    operationId: 'saveWeekOverview',
    method: 'put',
    path: '/admin/weeks/{weekNumber}/overview',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema, body: describeJsonBody(weekOverviewInputSchema) },
    responses: WEEK_RESPONSES,
  }),
  c => {
    const { weekNumber } = c.req.valid('param');
    return c.json(saveWeekOverview(c.var.dependencies, weekNumber, c.req.valid('json')), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'saveWeekHadith',
    method: 'put',
    path: '/admin/weeks/{weekNumber}/hadith',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema, body: describeJsonBody(hadithInputSchema) },
    responses: WEEK_RESPONSES,
  }),
  c => {
    const { weekNumber } = c.req.valid('param');
    return c.json(saveWeekHadith(c.var.dependencies, weekNumber, c.req.valid('json')), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'saveSeerahChapter',
    method: 'put',
    path: '/admin/weeks/{weekNumber}/seerah-chapter',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema, body: describeJsonBody(seerahChapterInputSchema) },
    responses: WEEK_RESPONSES,
  }),
  c => {
    const { weekNumber } = c.req.valid('param');
    return c.json(saveSeerahChapter(c.var.dependencies, weekNumber, c.req.valid('json')), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'createPractice',
    method: 'post',
    path: '/admin/weeks/{weekNumber}/practices',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema, body: describeJsonBody(practiceInputSchema) },
    responses: { ...WEEK_RESPONSES, ...describeErrors('week_in_use') },
  }),
  c => {
    const { weekNumber } = c.req.valid('param');
    return c.json(createPractice(c.var.dependencies, weekNumber, c.req.valid('json')), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'updatePractice',
    method: 'put',
    path: '/admin/weeks/{weekNumber}/practices/{practiceId}',
    middleware: requireAdmin,
    request: { params: practiceParamsSchema, body: describeJsonBody(practiceInputSchema) },
    responses: { ...WEEK_RESPONSES, ...describeErrors('week_in_use', 'week_incomplete') },
  }),
  c => {
    const { weekNumber, practiceId } = c.req.valid('param');
    const input = c.req.valid('json');
    return c.json(updatePractice(c.var.dependencies, weekNumber, practiceId, input), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'deletePractice',
    method: 'delete',
    path: '/admin/weeks/{weekNumber}/practices/{practiceId}',
    middleware: requireAdmin,
    request: { params: practiceParamsSchema },
    responses: { ...WEEK_RESPONSES, ...describeErrors('week_in_use', 'week_incomplete') },
  }),
  c => {
    const { weekNumber, practiceId } = c.req.valid('param');
    return c.json(deletePractice(c.var.dependencies, weekNumber, practiceId), 200);
  },
);

programmeRouter.openapi(
  createRoute({
    operationId: 'publishWeek',
    method: 'put',
    path: '/admin/weeks/{weekNumber}/publication',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema },
    responses: { ...WEEK_RESPONSES, ...describeErrors('week_incomplete', 'week_out_of_order') },
  }),
  c => c.json(publishWeek(c.var.dependencies, c.req.valid('param').weekNumber), 200),
);

programmeRouter.openapi(
  createRoute({
    operationId: 'unpublishWeek',
    method: 'delete',
    path: '/admin/weeks/{weekNumber}/publication',
    middleware: requireAdmin,
    request: { params: weekNumberParamsSchema },
    responses: { ...WEEK_RESPONSES, ...describeErrors('week_in_use', 'week_out_of_order') },
  }),
  c => c.json(unpublishWeek(c.var.dependencies, c.req.valid('param').weekNumber), 200),
);
