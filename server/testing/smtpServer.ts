import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on a free loopback port for the current test. */
export async function startSmtpServer(): Promise<{ smtpUrl: string; receivedMail: ParsedMail[] }> {
  const receivedMail: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then(mail => {
        receivedMail.push(mail);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtpServer.close());
  return { smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, receivedMail };
}
