import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { timestampSchema } from '../../http/schemas';

export const codeFieldSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .refine(
      code => code.length === INVITE_CODE_LENGTH,
      `must have ${INVITE_CODE_LENGTH} letters or digits`,
    )
    .openapi({ description: 'Case, spaces and hyphens are ignored' }),
});

export const inviteCodeSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .openapi('InviteCode');

export type InviteCode = z.infer<typeof inviteCodeSchema>;

export const parentLinkSchema = z
  .object({ id: z.uuid(), parentName: z.string(), createdAt: timestampSchema })
  .openapi('ParentLink');

export type ParentLink = z.infer<typeof parentLinkSchema>;
