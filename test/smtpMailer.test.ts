import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createOwner } from './support/accounts';
import { createAlert } from './support/alerts';
import { createDog } from './support/records';
import { startTestServer } from './support/testServer';

const MAIL_FROM = 'Roamwell <alerts@roamwell.test>';

/** Starts an SMTP server on a free port that refuses its first `refusalCount` connections. */
async function startSmtpServer(refusalCount = 0) {
  const receivedMail: (ParsedMail & { recipients: string[] })[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(refusalCount-- > 0 ? new Error('Busy') : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedMail.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedMail,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

test('delivers an alert over SMTP as plain text after a refused connection', async () => {
  const smtp = await startSmtpServer(1);
  onTestFinished(smtp.close);
  const server = await startTestServer({}, { mailer: createSmtpMailer(smtp.url, MAIL_FROM) });
  onTestFinished(server.close);
  const owner = await createOwner(server);
  const dog = await createDog(owner, { name: '<b>Zoë</b> 🐕\r\nBcc: a@roamwell.test' });
  await createAlert(server, dog);
  server.clock.advanceTime(15_000);

  await expect.poll(() => smtp.receivedMail).toHaveLength(1);
  expect(smtp.receivedMail[0]).toMatchObject({
    recipients: [owner.user.email],
    from: { value: [{ name: 'Roamwell', address: 'alerts@roamwell.test' }] },
    subject: '<b>Zoë</b> 🐕 Bcc: a@roamwell.test left Yard',
    text: expect.stringContaining(`/?dogId=${dog.id}`),
    html: false,
  });
});

test('rejects a send that the SMTP server refuses', async () => {
  const smtp = await startSmtpServer(Infinity);
  onTestFinished(smtp.close);
  const message = { to: 'owner@roamwell.test', subject: 'Subject', text: 'Text' };
  await expect(createSmtpMailer(smtp.url, MAIL_FROM).sendMail(message)).rejects.toThrow('Busy');
});
