import { systemClock } from '@roamwell/api/core/clock';
import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { expect, it, onTestFinished } from 'vitest';

import { startSmtpSink } from './smtpSink';

it('captures and decodes a message from the production mailer', async () => {
  const sink = await startSmtpSink(systemClock);
  onTestFinished(sink.close);
  const message = { to: 'owner@roamwell.test', subject: 'Zoë left Home', text: '<b>Zoë</b> 🐕\n' };

  await createSmtpMailer(sink.url, 'alerts@roamwell.test').sendMail(message);

  expect(sink.listMessages()).toMatchObject([message]);
});
