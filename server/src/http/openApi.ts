import { z } from '@hono/zod-openapi';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './apiError';

const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).openapi('ErrorCode'),
    message: z.string(),
  })
  .openapi('ErrorResponse');

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): Pick<JsonContent<Schema>, 'content'> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

type ErrorResponses<Code extends ErrorCode> = Record<
  (typeof STATUS_BY_ERROR_CODE)[Code],
  JsonContent<typeof errorResponseSchema>
>;

/** Returns one response per HTTP status, whose description lists that status's `errorCodes`. */
export function describeErrors<Code extends ErrorCode>(
  ...errorCodes: Code[]
): ErrorResponses<Code> {
  const responses = errorCodes.map(errorCode => {
    const status = STATUS_BY_ERROR_CODE[errorCode];
    const codesWithStatus = errorCodes.filter(code => STATUS_BY_ERROR_CODE[code] === status);
    return [status, describeJson(errorResponseSchema, codesWithStatus.join(', '))];
  });
  return Object.fromEntries(responses) as ErrorResponses<Code>;
}

/** The errors that any route with a token and validated input can return. */
export const COMMON_ERROR_CODES = [
  'validation_failed',
  'unauthorized',
  'account_deleted',
  'forbidden',
] as const;
