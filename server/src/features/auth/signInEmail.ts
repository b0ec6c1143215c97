import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@faseela/domain';
import type { MailMessage } from '../../adapters/mailer';

const INSTRUCTION = `Enter it in Faseela within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once, and nobody from Faseela will ever ask you for it.`;
const FOOTNOTE = 'If you did not ask for a code, you can ignore this e-mail.';

/** `code` is server-generated digits, so the HTML contains no user text. */
export function buildSignInEmail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Faseela code',
    text: `Salam,\n\nYour Faseela code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Faseela code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#FFFBF1;color:#0F1B2A;font-family:Nunito,'Segoe UI',Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
      <tr>
        <td style="padding:20px 28px;background:#25774A;border-radius:20px 20px 0 0;color:#FFFFFF;font-size:24px;font-weight:800">Faseela</td>
      </tr>
      <tr>
        <td style="padding:28px;background:#FFFFFF;border:1px solid #EADFC4;border-top:0;border-radius:0 0 20px 20px;font-size:16px;line-height:24px">
          <p style="margin:0">Salam, your code is</p>
          <p style="margin:16px 0;padding:16px;background:#E3F2E8;border-radius:16px;color:#25774A;font-size:34px;font-weight:800;letter-spacing:8px;line-height:40px;text-align:center">${code}</p>
          <p style="margin:0 0 16px">${INSTRUCTION}</p>
          <p style="margin:0;color:#566070;font-size:14px">${FOOTNOTE}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
