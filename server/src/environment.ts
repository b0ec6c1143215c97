import { z } from 'zod';

const requiredString = z
  .string({ error: 'is required' })
  .min(1, { error: 'is required', abort: true });

const environmentSchema = z.object({
  DATABASE_PATH: requiredString,
  MEDIA_DIRECTORY: requiredString,
  SMTP_URL: requiredString.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredString,
  SAFEGUARDING_EMAIL: requiredString.pipe(z.email('must be an e-mail address')),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: requiredString.default('127.0.0.1'),
  TRUST_PROXY: z.stringbool().default(false),
});

export type Environment = z.infer<typeof environmentSchema>;

export type DataPaths = Pick<Environment, 'DATABASE_PATH' | 'MEDIA_DIRECTORY'>;

/** Exits with status 1, naming each variable that is missing or invalid. */
export function readEnvironment(): Environment {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) {
    for (const issue of result.error.issues) {
      console.error(`Environment variable ${issue.path.join('.')}: ${issue.message}`);
    }
    process.exit(1);
  }
  return result.data;
}
