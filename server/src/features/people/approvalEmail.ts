import type { MailMessage } from '../../adapters/mailer';
import { renderEmailHtml } from '../../utils/emailLayout';

const SUBJECT = 'You can now sign in to Faseela as a trainer';

const PARAGRAPHS = [
  'Salam. Your programme has approved you as a trainer.',
  'Open the Faseela app and sign in with this e-mail address. We’ll send you a code, so there is no password.',
  'Then add your weekly times under Availability, so that your students can book.',
  'If you were not expecting this, you can ignore this e-mail.',
];

export function buildApprovalEmail(email: string): MailMessage {
  const bodyHtml = PARAGRAPHS.map(
    paragraph => `<p style="margin:8px 0 16px">${paragraph}</p>`,
  ).join('');
  return {
    to: email,
    subject: SUBJECT,
    text: PARAGRAPHS.join('\n\n'),
    html: renderEmailHtml(SUBJECT, bodyHtml),
  };
}
