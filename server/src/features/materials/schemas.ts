import { z } from '@hono/zod-openapi';
import { createTextSchema, fileSchema } from '../../http/schemas';

const MAX_FILE_NAME_LENGTH = 255;

/** A direction override could disguise the extension, and a separator could name a directory. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').replace(/[/\\]/g, '_');
}

export const materialFieldsSchema = z.object({
  fileName: z.string().overwrite(sanitizeFileName).pipe(createTextSchema(1, MAX_FILE_NAME_LENGTH)),
});

export const materialFormSchema = z.object({
  fileName: z.string().optional().openapi({ description: 'Defaults to the name of the file part' }),
  file: fileSchema,
});

export const materialParamsSchema = z.object({ materialId: z.uuid() });

export const materialSchema = z
  .object({ id: z.uuid(), fileName: z.string(), contentType: z.string(), sizeBytes: z.int() })
  .openapi('Material');

export type Material = z.infer<typeof materialSchema>;
