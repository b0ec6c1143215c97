import type { MiddlewareHandler } from 'hono';
import type { UserRow } from '../db/schema';
import { authenticateToken } from '../features/auth/tokens';
import { ApiError } from '../http/apiError';
import type { AppEnv } from '../http/router';

function createAuthorizationMiddleware(
  requirement: string,
  isAllowed: (user: UserRow) => boolean,
): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    const token = /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
    const { user, tokenHash } = authenticateToken(c.var.dependencies, token);
    if (!isAllowed(user)) {
      throw new ApiError('forbidden', `This operation requires ${requirement}`);
    }
    c.set('user', user);
    c.set('tokenHash', tokenHash);
    return next();
  };
}

export const requireUser = createAuthorizationMiddleware('an account', () => true);

export const requireStudent = createAuthorizationMiddleware(
  'the role student',
  user => user.role === 'student',
);

export const requireParent = createAuthorizationMiddleware(
  'the role parent',
  user => user.role === 'parent',
);

export const requireTrainer = createAuthorizationMiddleware(
  'the role trainer',
  user => user.role === 'trainer',
);

export const requireAdmin = createAuthorizationMiddleware(
  'a trainer with isAdmin',
  user => user.role === 'trainer' && user.isAdmin,
);
