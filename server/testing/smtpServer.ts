import { onTestFinished } from 'vitest';
import { listenForMail, type SmtpListener } from './smtpListener';

/** Starts an SMTP server for the current Vitest test. */
export async function startSmtpServer(): Promise<SmtpListener> {
  const listener = await listenForMail();
  onTestFinished(listener.stopListening);
  return listener;
}
