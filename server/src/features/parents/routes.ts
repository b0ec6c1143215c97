import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { studentIdParamsSchema } from '../../http/schemas';
import { requireParent, requireStudent } from '../../middleware/authorization';
import { redeemInviteCode } from '../invites/parentLinks';
import { codeFieldSchema } from '../invites/schemas';
import { linkedStudentSchema, parentViewSchema, reminderRequestSchema } from './schemas';
import { listLinkedStudents, loadLinkedStudent, loadParentView, sendReminder } from './service';

export const parentsRouter = createRouter();

parentsRouter.openapi(
  createRoute({
    operationId: 'getParentView',
    method: 'get',
    path: '/parent-view',
    middleware: requireStudent,
    responses: {
      200: describeJson(parentViewSchema, 'What a linked parent sees of the student'),
      ...describeErrors(...COMMON_ERROR_CODES, 'check_in_required'),
    },
  }),
  c => c.json(loadParentView(c.var.dependencies, c.var.user.id).parentView, 200),
);

parentsRouter.openapi(
  createRoute({
    operationId: 'listLinkedStudents',
    method: 'get',
    path: '/parent/students',
    middleware: requireParent,
    responses: {
      200: describeJson(z.array(linkedStudentSchema), 'The students, in the order of linking'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listLinkedStudents(c.var.dependencies, c.var.user.id), 200),
);

parentsRouter.openapi(
  createRoute({
    operationId: 'linkStudent',
    method: 'post',
    path: '/parent/students',
    middleware: requireParent,
    request: { body: describeJsonBody(codeFieldSchema) },
    responses: {
      201: describeJson(linkedStudentSchema, 'The student who created the code'),
      ...describeErrors(
        ...COMMON_ERROR_CODES,
        'invite_code_unknown',
        'invite_code_used',
        'invite_code_expired',
        'invite_code_rate_limited',
        'already_linked',
      ),
    },
  }),
  async c => {
    const { dependencies, user } = c.var;
    const studentId = await redeemInviteCode(dependencies, user, c.req.valid('json').code);
    return c.json(loadLinkedStudent(dependencies, user.id, studentId), 201);
  },
);

parentsRouter.openapi(
  createRoute({
    operationId: 'sendReminder',
    method: 'post',
    path: '/parent/students/{studentId}/reminders',
    middleware: requireParent,
    request: {
      params: studentIdParamsSchema,
      body: describeJsonBody(reminderRequestSchema),
    },
    responses: {
      201: describeJson(linkedStudentSchema, 'The student, with the new remainingReminderCount'),
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found', 'reminder_limit_reached'),
    },
  }),
  c => {
    const { studentId } = c.req.valid('param');
    const { presetId } = c.req.valid('json');
    return c.json(sendReminder(c.var.dependencies, c.var.user, studentId, presetId), 201);
  },
);
