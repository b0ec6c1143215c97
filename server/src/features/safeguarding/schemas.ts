import { MAX_SAFEGUARDING_MESSAGE_LENGTH } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../http/schemas';

export const safeguardingMessageSchema = z.object({
  message: createTextSchema(1, MAX_SAFEGUARDING_MESSAGE_LENGTH),
});
