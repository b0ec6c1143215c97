import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from './apiError';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    /** `user` and `tokenHash` are set by the middleware in authorization.ts. */
    user: UserRow;
    tokenHash: string;
  };
}

export type Router = OpenAPIHono<AppEnv>;

const MAX_REPORTED_ISSUES = 10;

function createValidationError(error: z.ZodError): ApiError {
  const descriptions = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  return new ApiError('validation_failed', descriptions.join('; '));
}

/** Validates input that no declared route has parsed, such as the fields of an upload. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}
