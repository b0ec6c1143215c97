import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Rejects when the mail server has not accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

// Shorter than the app's 10 s request timeout, so that an SMTP outage is reported as such.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: fromAddress });
    },
  };
}
