import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, users, type UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { deliverMail } from '../../utils/mailDelivery';
import { consumeRateLimit, type RateLimit } from '../../utils/rateLimit';

// A failed delivery also counts, so the limit leaves room for retries during an SMTP outage.
const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'safeguarding_messages_per_student',
  maxRequestsPerHour: 10,
  errorCode: 'rate_limited',
};

function findTrainerName(database: Database, studentId: string): string | undefined {
  return database
    .select({ displayName: users.displayName })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.trainerId))
    .where(eq(enrollments.studentId, studentId))
    .get()?.displayName;
}

/** The e-mail is plain text with a fixed subject. `message` is neither stored nor logged. */
export async function sendSafeguardingMessage(
  { database, mailer, settings }: Dependencies,
  student: UserRow,
  message: string,
): Promise<void> {
  await consumeRateLimit(database, MESSAGE_RATE_LIMIT, student.id);
  await deliverMail(mailer, {
    to: settings.safeguardingEmail,
    replyTo: student.email,
    subject: 'A Faseela student would like to talk to you',
    text: [
      'A student wrote to you through “Talk to someone else”. Her trainer and her parents have not been told, and Faseela keeps no copy.',
      'Someone at home may read her e-mail, so take care over what you put in a reply.',
      '',
      `Name: ${student.displayName}`,
      `E-mail: ${student.email}`,
      `Time zone: ${student.timezone}`,
      `Trainer: ${findTrainerName(database, student.id) ?? 'none yet'}`,
      '',
      'Everything below this line is her message.',
      '',
      message,
    ].join('\n'),
  });
}
