import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SmtpListener {
  smtpUrl: string;
  receivedMail: ParsedMail[];
  stopListening: () => void;
}

/** Starts an SMTP server on a free loopback port. */
export async function listenForMail(): Promise<SmtpListener> {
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
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedMail,
    stopListening: () => void smtpServer.close(),
  };
}
