import { createRoute } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireTrainer } from '../../middleware/authorization';
import { cancelSession } from '../sessions/cancellation';
import { sessionParamsSchema } from '../sessions/schemas';
import { agendaSchema, joinUrlBodySchema } from './schemas';
import { loadAgenda, setDefaultJoinUrl, setSessionJoinUrl } from './service';

const AGENDA_RESPONSES = {
  200: describeJson(agendaSchema, 'The recent and upcoming sessions that are not cancelled'),
  ...describeErrors(...COMMON_ERROR_CODES),
};

export const agendaRouter = createRouter();

agendaRouter.openapi(
  createRoute({
    operationId: 'getAgenda',
    method: 'get',
    path: '/agenda',
    middleware: requireTrainer,
    responses: AGENDA_RESPONSES,
  }),
  c => c.json(loadAgenda(c.var.dependencies, c.var.user.id), 200),
);

agendaRouter.openapi(
  createRoute({
    operationId: 'setDefaultJoinUrl',
    method: 'put',
    path: '/agenda/default-join-url',
    middleware: requireTrainer,
    request: { body: describeJsonBody(joinUrlBodySchema) },
    responses: AGENDA_RESPONSES,
  }),
  c => {
    const { dependencies, user } = c.var;
    setDefaultJoinUrl(dependencies, user.id, c.req.valid('json').joinUrl);
    return c.json(loadAgenda(dependencies, user.id), 200);
  },
);

agendaRouter.openapi(
  createRoute({
    operationId: 'setSessionJoinUrl',
    method: 'put',
    path: '/sessions/{sessionId}/join-url',
    middleware: requireTrainer,
    request: { params: sessionParamsSchema, body: describeJsonBody(joinUrlBodySchema) },
    responses: { ...AGENDA_RESPONSES, ...describeErrors('not_found', 'session_not_scheduled') },
  }),
  c => {
    const { dependencies, user } = c.var;
    const { sessionId } = c.req.valid('param');
    setSessionJoinUrl(dependencies, user.id, sessionId, c.req.valid('json').joinUrl);
    return c.json(loadAgenda(dependencies, user.id), 200);
  },
);

agendaRouter.openapi(
  createRoute({
    operationId: 'cancelSession',
    method: 'post',
    path: '/sessions/{sessionId}/cancel',
    middleware: requireTrainer,
    request: { params: sessionParamsSchema },
    responses: { ...AGENDA_RESPONSES, ...describeErrors('not_found', 'session_not_scheduled') },
  }),
  c => {
    const { dependencies, user } = c.var;
    cancelSession(dependencies, user.id, c.req.valid('param').sessionId);
    return c.json(loadAgenda(dependencies, user.id), 200);
  },
);
