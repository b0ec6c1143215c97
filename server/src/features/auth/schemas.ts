import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas';

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .refine(code => code.length === SIGN_IN_CODE_LENGTH, `must have ${SIGN_IN_CODE_LENGTH} digits`);

export const credentialsSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('Credentials');
