import { describe, expect, it } from 'vitest';
import { startSmtpServer } from '../../testing/smtpServer';
import { buildSignInEmail } from '../features/auth/signInEmail';
import { createSmtpMailer } from './mailer';

describe('createSmtpMailer', () => {
  it('delivers the sign-in code in a text part and an HTML part', async () => {
    const { smtpUrl, receivedMail } = await startSmtpServer();
    const mailer = createSmtpMailer(smtpUrl, 'Faseela <hello@example.com>');

    await mailer.sendMail(buildSignInEmail('maryam@example.com', '042917', 'sign_in'));

    expect(receivedMail).toMatchObject([{ to: { text: 'maryam@example.com' } }]);
    expect(receivedMail[0]?.text).toContain('Your Faseela code is 042917');
    expect(receivedMail[0]?.html).toContain('>042917<');
  });
});
