import { systemClock } from '../adapters/clock';
import { openDatabase } from '../db/database';
import type { Environment } from '../environment';
import { createAdmin } from '../features/account/trainerAccounts';
import { emailSchema } from '../http/schemas';

export function runAdminCreate(environment: Environment, [emailArgument]: string[]): string {
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email) {
    throw new Error('email is missing or invalid. Usage: npm run admin:create -- <email>');
  }
  const database = openDatabase(environment.DATABASE_PATH);
  try {
    createAdmin({ database, clock: systemClock }, email);
  } finally {
    database.$client.close();
  }
  return `${email} is an admin and can sign in to the app.`;
}
