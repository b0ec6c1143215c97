import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@faseela/domain';
import type { MailMessage } from '../../adapters/mailer';
import { renderEmailHtml } from '../../utils/emailLayout';
import type { CodePurpose } from './signInCodes';

const WARNING = 'It works once, and nobody from Faseela will ever ask you for it.';

const COPY_BY_PURPOSE = {
  sign_in: {
    subject: 'Your Faseela code',
    instruction: `Enter it in Faseela within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ${WARNING}`,
    footnote: 'If you did not ask for a code, you can ignore this e-mail.',
  },
  account_deletion: {
    subject: 'Your code to delete your Faseela account',
    instruction: `Entering it on the deletion page within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes deletes your account for good. ${WARNING}`,
    footnote:
      'If you did not ask to delete your account, ignore this e-mail and nothing will change.',
  },
};

/** `code` is server-generated digits, so the HTML contains no user text. */
export function buildSignInEmail(email: string, code: string, purpose: CodePurpose): MailMessage {
  const { subject, instruction, footnote } = COPY_BY_PURPOSE[purpose];
  return {
    to: email,
    subject,
    text: `Salam,\n\n${subject} is ${code}\n\n${instruction}\n\n${footnote}\n`,
    html: renderEmailHtml(
      subject,
      `<p style="margin:0">Salam. ${subject} is</p>
      <p style="margin:16px 0;padding:16px;background:#E3F2E8;border-radius:16px;color:#25774A;font-size:34px;font-weight:800;letter-spacing:8px;line-height:40px;text-align:center">${code}</p>
      <p style="margin:0 0 16px">${instruction}</p>
      <p style="margin:0;color:#566070;font-size:14px">${footnote}</p>`,
    ),
  };
}
