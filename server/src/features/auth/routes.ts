import { createRoute, z } from '@hono/zod-openapi';
import { getClientAddress } from '../../http/clientAddress';
import { describeErrors, describeJson, describeJsonBody } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { emailSchema } from '../../http/schemas';
import { requireUser } from '../../middleware/authorization';
import { credentialsSchema, signInCodeSchema } from './schemas';
import { sendSignInCode, verifySignInCode } from './service';
import { revokeToken } from './tokens';

export const authRouter = createRouter();

authRouter.openapi(
  createRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    security: [],
    request: { body: describeJsonBody(z.object({ email: emailSchema })) },
    responses: {
      204: { description: 'The code was sent, whether or not the account exists' },
      ...describeErrors(
        'validation_failed',
        'sign_in_locked',
        'sign_in_code_rate_limited',
        'mail_unavailable',
      ),
    },
  }),
  async c => {
    const { email } = c.req.valid('json');
    await sendSignInCode(c.var.dependencies, 'sign_in', email, getClientAddress(c));
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    security: [],
    request: { body: describeJsonBody(z.object({ email: emailSchema, code: signInCodeSchema })) },
    responses: {
      200: describeJson(credentialsSchema, 'A bearer token; user.role is null for a new account'),
      ...describeErrors('validation_failed', 'sign_in_code_invalid', 'sign_in_locked'),
    },
  }),
  c => {
    const { email, code } = c.req.valid('json');
    return c.json(verifySignInCode(c.var.dependencies, email, code), 200);
  },
);

authRouter.openapi(
  createRoute({
    operationId: 'revokeToken',
    method: 'post',
    path: '/auth/sign-out',
    middleware: requireUser,
    responses: {
      204: { description: 'The token was revoked and its sockets were closed' },
      ...describeErrors('unauthorized', 'account_deleted'),
    },
  }),
  c => {
    revokeToken(c.var.dependencies, c.var.tokenHash);
    return c.body(null, 204);
  },
);
