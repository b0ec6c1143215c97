import { createRoute } from '@hono/zod-openapi';
import {
  COMMON_ERROR_CODES,
  describeErrors,
  describeJson,
  describeJsonBody,
} from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireUser } from '../../middleware/authorization';
import { accountSettingsSchema, profileSchema, userSchema } from './schemas';
import { serializeUser, updateProfile, updateUser } from './service';

export const accountRouter = createRouter();

accountRouter.openapi(
  createRoute({
    operationId: 'getUser',
    method: 'get',
    path: '/me',
    middleware: requireUser,
    responses: {
      200: describeJson(userSchema, 'The signed-in user'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(serializeUser(c.var.dependencies.database, c.var.user), 200),
);

accountRouter.openapi(
  createRoute({
    operationId: 'updateProfile',
    method: 'put',
    path: '/me/profile',
    middleware: requireUser,
    request: { body: describeJsonBody(profileSchema) },
    responses: {
      200: describeJson(userSchema, 'The updated user'),
      ...describeErrors(...COMMON_ERROR_CODES, 'role_locked'),
    },
  }),
  c => c.json(updateProfile(c.var.dependencies, c.var.user, c.req.valid('json')), 200),
);

accountRouter.openapi(
  createRoute({
    operationId: 'updateAccountSettings',
    method: 'patch',
    path: '/me/settings',
    middleware: requireUser,
    request: { body: describeJsonBody(accountSettingsSchema) },
    responses: {
      200: describeJson(userSchema, 'The updated user'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => c.json(updateUser(c.var.dependencies, c.var.user, c.req.valid('json')), 200),
);
