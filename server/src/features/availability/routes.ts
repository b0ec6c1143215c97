import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { timestampSchema } from '../../http/schemas';
import { requireTrainer } from '../../middleware/authorization';
import { availabilitySchema, weeklyTimeParamsSchema, weeklyTimesBodySchema } from './schemas';
import {
  addExtraSlot,
  addWeeklyTimes,
  loadAvailability,
  removeFreeSlots,
  removeSlot,
  removeWeeklyTime,
  updateTrainerProfile,
} from './service';

const AVAILABILITY_RESPONSES = {
  200: describeJson(availabilitySchema, 'The weekly times and the upcoming slots'),
  ...describeErrors(...COMMON_ERROR_CODES),
};

export const availabilityRouter = createRouter();

availabilityRouter.openapi(
  createRoute({
    operationId: 'getAvailability',
    method: 'get',
    path: '/availability',
    middleware: requireTrainer,
    responses: AVAILABILITY_RESPONSES,
  }),
  c => c.json(loadAvailability(c.var.dependencies, c.var.user), 200),
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'setAcceptingStudents',
    method: 'put',
    path: '/availability/accepting-students',
    middleware: requireTrainer,
    request: { body: describeJsonBody(z.object({ acceptingStudents: z.boolean() })) },
    responses: AVAILABILITY_RESPONSES,
  }),
  c => {
    const { dependencies, user } = c.var;
    updateTrainerProfile(dependencies.database, user.id, c.req.valid('json'));
    return c.json(loadAvailability(dependencies, user), 200);
  },
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'addWeeklyTimes',
    method: 'post',
    path: '/availability/weekly-times',
    middleware: requireTrainer,
    request: { body: describeJsonBody(weeklyTimesBodySchema) },
    responses: { ...AVAILABILITY_RESPONSES, ...describeErrors('slot_overlap') },
  }),
  c => {
    const { dependencies, user } = c.var;
    addWeeklyTimes(dependencies.database, user.id, c.req.valid('json').weeklyTimes);
    return c.json(loadAvailability(dependencies, user), 200);
  },
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'removeWeeklyTime',
    method: 'delete',
    path: '/availability/weekly-times/{weekday}/{startTime}',
    middleware: requireTrainer,
    request: { params: weeklyTimeParamsSchema },
    responses: AVAILABILITY_RESPONSES,
  }),
  c => {
    const { dependencies, user } = c.var;
    removeWeeklyTime(dependencies.database, user.id, c.req.valid('param'));
    return c.json(loadAvailability(dependencies, user), 200);
  },
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'addExtraSlot',
    method: 'post',
    path: '/availability/slots',
    middleware: requireTrainer,
    request: { body: describeJsonBody(z.object({ startsAt: timestampSchema })) },
    responses: {
      ...AVAILABILITY_RESPONSES,
      ...describeErrors('slot_overlap', 'session_too_soon', 'session_too_far_ahead'),
    },
  }),
  c => {
    const { dependencies, user } = c.var;
    addExtraSlot(dependencies, user, new Date(c.req.valid('json').startsAt));
    return c.json(loadAvailability(dependencies, user), 200);
  },
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'removeSlot',
    method: 'delete',
    path: '/availability/slots/{slotId}',
    middleware: requireTrainer,
    request: { params: z.object({ slotId: z.uuid() }) },
    responses: { ...AVAILABILITY_RESPONSES, ...describeErrors('not_found', 'slot_booked') },
  }),
  c => {
    const { dependencies, user } = c.var;
    removeSlot(dependencies, user, c.req.valid('param').slotId);
    return c.json(loadAvailability(dependencies, user), 200);
  },
);

availabilityRouter.openapi(
  createRoute({
    operationId: 'removeFreeSlots',
    method: 'delete',
    path: '/availability/slots',
    middleware: requireTrainer,
    request: { query: z.object({ from: timestampSchema, until: timestampSchema }) },
    responses: AVAILABILITY_RESPONSES,
  }),
  c => {
    const { dependencies, user } = c.var;
    const { from, until } = c.req.valid('query');
    removeFreeSlots(dependencies, user, new Date(from), new Date(until));
    return c.json(loadAvailability(dependencies, user), 200);
  },
);
