import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { studentIdParamsSchema, weekNumberParamsSchema } from '../../http/schemas';
import { requireTrainer } from '../../middleware/authorization';
import {
  studentCursorSchema,
  studentDetailSchema,
  studentPageSchema,
  trainerNoteInputSchema,
} from './schemas';
import { getStudentDetail, markReviewRead, saveTrainerNote } from './service';
import { listStudents } from './studentList';

const DETAIL_RESPONSES = {
  200: describeJson(studentDetailSchema, 'What her trainer may see of the student'),
  ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
};

export const studentsRouter = createRouter();

studentsRouter.openapi(
  createRoute({
    operationId: 'listStudents',
    method: 'get',
    path: '/students',
    middleware: requireTrainer,
    request: { query: z.object({ cursor: studentCursorSchema.optional() }) },
    responses: {
      200: describeJson(studentPageSchema, 'Her students; those who need attention come first'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listStudents(c.var.dependencies, c.var.user, c.req.valid('query').cursor), 200),
);

studentsRouter.openapi(
  createRoute({
    operationId: 'getStudentDetail',
    method: 'get',
    path: '/students/{studentId}',
    middleware: requireTrainer,
    request: { params: studentIdParamsSchema },
    responses: DETAIL_RESPONSES,
  }),
  c => {
    const assignment = { trainerId: c.var.user.id, ...c.req.valid('param') };
    return c.json(getStudentDetail(c.var.dependencies, assignment), 200);
  },
);

studentsRouter.openapi(
  createRoute({
    operationId: 'saveTrainerNote',
    method: 'put',
    path: '/students/{studentId}/note',
    middleware: requireTrainer,
    request: { params: studentIdParamsSchema, body: describeJsonBody(trainerNoteInputSchema) },
    responses: DETAIL_RESPONSES,
  }),
  c => {
    const assignment = { trainerId: c.var.user.id, ...c.req.valid('param') };
    return c.json(saveTrainerNote(c.var.dependencies, assignment, c.req.valid('json')), 200);
  },
);

studentsRouter.openapi(
  createRoute({
    operationId: 'markReviewRead',
    method: 'put',
    path: '/students/{studentId}/reviews/{weekNumber}/read',
    middleware: requireTrainer,
    request: { params: studentIdParamsSchema.extend(weekNumberParamsSchema.shape) },
    responses: DETAIL_RESPONSES,
  }),
  c => {
    const { studentId, weekNumber } = c.req.valid('param');
    const assignment = { trainerId: c.var.user.id, studentId };
    return c.json(markReviewRead(c.var.dependencies, assignment, weekNumber), 200);
  },
);
