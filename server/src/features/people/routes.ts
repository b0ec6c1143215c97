import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { emailSchema, studentIdParamsSchema } from '../../http/schemas';
import { requireAdmin } from '../../middleware/authorization';
import { assignStudent } from '../assignment/service';
import { getTrainer, listRoster, listTrainers } from './lists';
import {
  offsetQuerySchema,
  rosterPageSchema,
  trainerIdParamsSchema,
  trainerPageSchema,
  trainerSchema,
} from './schemas';
import { inviteTrainer, removeTrainerAccess, setAdminRole } from './service';

export const peopleRouter = createRouter();

peopleRouter.openapi(
  createRoute({
    operationId: 'listTrainers',
    method: 'get',
    path: '/admin/trainers',
    middleware: requireAdmin,
    request: { query: offsetQuerySchema },
    responses: {
      200: describeJson(trainerPageSchema, 'The trainers by name, each with her load'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listTrainers(c.var.dependencies.database, c.req.valid('query').offset), 200),
);

peopleRouter.openapi(
  createRoute({
    operationId: 'approveTrainer',
    method: 'post',
    path: '/admin/trainers',
    middleware: requireAdmin,
    request: { body: describeJsonBody(z.object({ email: emailSchema })) },
    responses: {
      200: describeJson(
        trainerSchema,
        'The trainer; a repeated approval only sends her e-mail again',
      ),
      ...describeErrors(...COMMON_ERROR_CODES, 'email_in_use'),
    },
  }),
  c => c.json(inviteTrainer(c.var.dependencies, c.req.valid('json').email), 200),
);

peopleRouter.openapi(
  createRoute({
    operationId: 'getTrainer',
    method: 'get',
    path: '/admin/trainers/{trainerId}',
    middleware: requireAdmin,
    request: { params: trainerIdParamsSchema },
    responses: {
      200: describeJson(trainerSchema, 'The trainer'),
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  c => c.json(getTrainer(c.var.dependencies.database, c.req.valid('param').trainerId), 200),
);

peopleRouter.openapi(
  createRoute({
    operationId: 'setAdminRole',
    method: 'put',
    path: '/admin/trainers/{trainerId}/admin-role',
    middleware: requireAdmin,
    request: {
      params: trainerIdParamsSchema,
      body: describeJsonBody(z.object({ isAdmin: z.boolean() })),
    },
    responses: {
      200: describeJson(trainerSchema, 'The changed trainer'),
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found', 'last_admin'),
    },
  }),
  c => {
    const { trainerId } = c.req.valid('param');
    const { isAdmin } = c.req.valid('json');
    return c.json(setAdminRole(c.var.dependencies.database, trainerId, isAdmin), 200);
  },
);

peopleRouter.openapi(
  createRoute({
    operationId: 'removeTrainerAccess',
    method: 'delete',
    path: '/admin/trainers/{trainerId}',
    middleware: requireAdmin,
    request: { params: trainerIdParamsSchema },
    responses: {
      204: { description: 'Her tokens are revoked and her students are reassigned' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found', 'last_admin'),
    },
  }),
  c => {
    removeTrainerAccess(c.var.dependencies, c.req.valid('param').trainerId);
    return c.body(null, 204);
  },
);

peopleRouter.openapi(
  createRoute({
    operationId: 'listRoster',
    method: 'get',
    path: '/admin/students',
    middleware: requireAdmin,
    request: { query: offsetQuerySchema.extend({ trainerId: z.uuid().optional() }) },
    responses: {
      200: describeJson(rosterPageSchema, 'The students of trainerId, or else the waiting list'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const { trainerId, offset } = c.req.valid('query');
    return c.json(listRoster(c.var.dependencies.database, trainerId, offset), 200);
  },
);

peopleRouter.openapi(
  createRoute({
    operationId: 'assignStudent',
    method: 'put',
    path: '/admin/students/{studentId}/trainer',
    middleware: requireAdmin,
    request: {
      params: studentIdParamsSchema,
      body: describeJsonBody(z.object({ trainerId: z.uuid() })),
    },
    responses: {
      204: { description: 'The student is assigned to trainerId' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  c => {
    const { studentId } = c.req.valid('param');
    assignStudent(c.var.dependencies, studentId, c.req.valid('json').trainerId);
    return c.body(null, 204);
  },
);
