import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { systemClock } from '@roamwell/api/core/clock';
import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createOwner } from './support/accounts';
import { createAlert } from './support/alerts';
import { createDog } from './support/records';
import { startTestServer } from './support/testServer';

const MAIL_FROM = 'Roamwell <alerts@roamwell.test>';

test("delivers an alert over SMTP, with the dog's name as text", async () => {
  const smtpSink = await startSmtpSink(systemClock);
  onTestFinished(smtpSink.close);
  const server = await startTestServer({}, { mailer: createSmtpMailer(smtpSink.url, MAIL_FROM) });
  onTestFinished(server.close);
  const owner = await createOwner(server);
  const dog = await createDog(owner, { name: '<b>Zoë</b> 🐕\r\nBcc: a@roamwell.test' });
  await createAlert(server, dog);
  server.clock.advanceTime(15_000);

  const subject = '<b>Zoë</b> 🐕 Bcc: a@roamwell.test left Yard';
  await expect
    .poll(smtpSink.listMessages)
    .toMatchObject([{ to: owner.user.email, subject, text: expect.stringContaining(subject) }]);
});

test('repeats an e-mail whose send was not recorded under the same Message-ID', async () => {
  const smtpSink = await startSmtpSink(systemClock);
  onTestFinished(smtpSink.close);
  const mailer = createSmtpMailer(smtpSink.url, MAIL_FROM);
  const sendMail = vi.fn(mailer.sendMail).mockImplementationOnce(async (message) => {
    await mailer.sendMail(message);
    throw new Error('Connection closed before the reply to DATA');
  });
  const server = await startTestServer({}, { mailer: { sendMail } });
  onTestFinished(server.close);
  const owner = await createOwner(server);

  const { id } = await createAlert(server, await createDog(owner));
  server.clock.advanceTime(15_000);

  const messageId = `<${id}.${owner.user.id}@127.0.0.1>`;
  await expect.poll(smtpSink.listMessages).toMatchObject([{ messageId }, { messageId }]);
});

test('rejects a send that the SMTP server refuses', async () => {
  const listener = createServer((socket) => socket.end('421 Busy\r\n')).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const message = { to: 'owner@roamwell.test', subject: 'Subject', text: 'Text' };
  await expect(createSmtpMailer(smtpUrl, MAIL_FROM).sendMail(message)).rejects.toThrow('Busy');
});
