import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Clock } from '@roamwell/api/core/clock';
import type { MailMessage } from '@roamwell/api/integrations/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 50;
const CLOSE_TIMEOUT_MS = 100;

export type CapturedMail = MailMessage & { ts: string };

export type SmtpSink = {
  url: string;
  /** Newest first. */
  listMessages: () => CapturedMail[];
  close: () => Promise<void>;
};

/** An SMTP server on a free loopback port that keeps messages in memory and relays none. */
export async function startSmtpSink(clock: Clock): Promise<SmtpSink> {
  let messages: CapturedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', messageId }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const message = { ts: clock.getNow().toISOString(), to, subject, text, messageId };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', ({ message }) => console.error(`SMTP sink: ${message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: () => messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
