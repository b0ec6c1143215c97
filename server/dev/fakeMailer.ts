import type { Mailer } from '../src/adapters/mailer';

export function createFakeMailer(): Mailer {
  return {
    sendMail({ to, subject, text }) {
      console.log(`\n[mail to ${to}] ${subject}\n${text.replace(/\n+/g, '\n')}`);
      return Promise.resolve();
    },
  };
}
