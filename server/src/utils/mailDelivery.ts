import type { Mailer, MailMessage } from '../adapters/mailer';
import { ApiError } from '../http/apiError';

/** Sends `message`, and reports any failure as mail_unavailable. */
export async function deliverMail(mailer: Mailer, message: MailMessage): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', { cause });
  }
}
