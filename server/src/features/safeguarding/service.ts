import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { deliverMail } from '../../utils/mailDelivery';
import { runWithRateLimit, type RateLimit } from '../../utils/rateLimit';
import { findAssignedTrainer } from '../assignment/service';

const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'safeguarding_messages_per_student',
  maxRequestsPerHour: 10,
  errorCode: 'rate_limited',
};

/** The e-mail is plain text with a fixed subject. `message` is neither stored nor logged. */
export async function sendSafeguardingMessage(
  { database, mailer, settings }: Dependencies,
  student: UserRow,
  message: string,
): Promise<void> {
  const mail = {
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
      `Trainer: ${findAssignedTrainer(database, student.id)?.displayName ?? 'none yet'}`,
      '',
      'Everything below this line is her message.',
      '',
      message,
    ].join('\n'),
  };
  await runWithRateLimit(database, MESSAGE_RATE_LIMIT, student.id, () => deliverMail(mailer, mail));
}
