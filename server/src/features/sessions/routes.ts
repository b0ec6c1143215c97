import { SESSIONS_PER_WEEK } from '@faseela/domain';
import { createRoute, z } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireStudent } from '../../middleware/authorization';
import { bookSession, bookSessions, rescheduleSession } from './booking';
import { loadBookingOptions } from './bookingOptions';
import {
  bookingOptionsSchema,
  sessionParamsSchema,
  sessionSchema,
  slotBodySchema,
} from './schemas';
import { listStudentSessions, serializeSession } from './service';

const BOOKING_ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  'not_found',
  'slot_taken',
  'session_same_day',
  'session_week_full',
  'session_too_soon',
  'session_too_far_ahead',
] as const;

export const sessionsRouter = createRouter();

sessionsRouter.openapi(
  createRoute({
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    middleware: requireStudent,
    responses: {
      200: describeJson(z.array(sessionSchema), 'Her recent and upcoming sessions'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const { dependencies, user } = c.var;
    const sessions = listStudentSessions(dependencies, user.id).map(session =>
      serializeSession(dependencies, session),
    );
    return c.json(sessions, 200);
  },
);

sessionsRouter.openapi(
  createRoute({
    operationId: 'getBookingOptions',
    method: 'get',
    path: '/sessions/slots',
    middleware: requireStudent,
    request: { query: z.object({ movedSessionId: z.uuid().optional() }) },
    responses: {
      200: describeJson(bookingOptionsSchema, 'Her trainer’s free slots by day'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const { movedSessionId } = c.req.valid('query');
    return c.json(loadBookingOptions(c.var.dependencies, c.var.user, movedSessionId), 200);
  },
);

sessionsRouter.openapi(
  createRoute({
    operationId: 'bookSession',
    method: 'post',
    path: '/sessions/book',
    middleware: requireStudent,
    request: { body: describeJsonBody(slotBodySchema) },
    responses: {
      201: describeJson(sessionSchema, 'The booked session'),
      ...describeErrors(...BOOKING_ERROR_CODES),
    },
  }),
  c => c.json(bookSession(c.var.dependencies, c.var.user, c.req.valid('json').slotId), 201),
);

sessionsRouter.openapi(
  createRoute({
    operationId: 'bookSessions',
    method: 'post',
    path: '/sessions/book-batch',
    middleware: requireStudent,
    request: {
      body: describeJsonBody(
        z.object({ slotIds: z.array(z.uuid()).min(1).max(SESSIONS_PER_WEEK) }),
      ),
    },
    responses: {
      201: describeJson(z.array(sessionSchema), 'The booked sessions; an error books none'),
      ...describeErrors(...BOOKING_ERROR_CODES),
    },
  }),
  c => c.json(bookSessions(c.var.dependencies, c.var.user, c.req.valid('json').slotIds), 201),
);

sessionsRouter.openapi(
  createRoute({
    operationId: 'rescheduleSession',
    method: 'put',
    path: '/sessions/{sessionId}/slot',
    middleware: requireStudent,
    request: { params: sessionParamsSchema, body: describeJsonBody(slotBodySchema) },
    responses: {
      200: describeJson(sessionSchema, 'The session at its new time'),
      ...describeErrors(...BOOKING_ERROR_CODES, 'session_not_scheduled'),
    },
  }),
  c => {
    const { sessionId } = c.req.valid('param');
    const { slotId } = c.req.valid('json');
    return c.json(rescheduleSession(c.var.dependencies, c.var.user, sessionId, slotId), 200);
  },
);
