import { createRoute, z } from '@hono/zod-openapi';
import { COMMON_ERROR_CODES, describeErrors, describeJson } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireStudent } from '../../middleware/authorization';
import { deleteParentLink, listParentLinks } from './parentLinks';
import { codeFieldSchema, inviteCodeSchema, parentLinkSchema } from './schemas';
import { createInviteCode, listInviteCodes, revokeInviteCode } from './service';

export const invitesRouter = createRouter();

invitesRouter.openapi(
  createRoute({
    operationId: 'listInviteCodes',
    method: 'get',
    path: '/invite-codes',
    middleware: requireStudent,
    responses: {
      200: describeJson(z.array(inviteCodeSchema), 'The active codes, oldest first'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listInviteCodes(c.var.dependencies, c.var.user.id), 200),
);

invitesRouter.openapi(
  createRoute({
    operationId: 'createInviteCode',
    method: 'post',
    path: '/invite-codes',
    middleware: requireStudent,
    responses: {
      201: describeJson(inviteCodeSchema, 'A single-use code'),
      ...describeErrors(...COMMON_ERROR_CODES, 'check_in_required', 'invite_code_limit_reached'),
    },
  }),
  c => c.json(createInviteCode(c.var.dependencies, c.var.user.id), 201),
);

invitesRouter.openapi(
  createRoute({
    operationId: 'revokeInviteCode',
    method: 'delete',
    path: '/invite-codes/{code}',
    middleware: requireStudent,
    request: { params: codeFieldSchema },
    responses: {
      204: { description: 'The code no longer works' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  c => {
    revokeInviteCode(c.var.dependencies.database, c.var.user.id, c.req.valid('param').code);
    return c.body(null, 204);
  },
);

invitesRouter.openapi(
  createRoute({
    operationId: 'listParentLinks',
    method: 'get',
    path: '/parent-links',
    middleware: requireStudent,
    responses: {
      200: describeJson(z.array(parentLinkSchema), 'Every parent who is linked to the student'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(listParentLinks(c.var.dependencies.database, c.var.user.id), 200),
);

invitesRouter.openapi(
  createRoute({
    operationId: 'deleteParentLink',
    method: 'delete',
    path: '/parent-links/{linkId}',
    middleware: requireStudent,
    request: { params: z.object({ linkId: z.uuid() }) },
    responses: {
      204: { description: 'The parent has no further access' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  c => {
    deleteParentLink(c.var.dependencies.database, c.var.user.id, c.req.valid('param').linkId);
    return c.body(null, 204);
  },
);
