import { systemClock } from '@roamwell/api/core/clock';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';
import { afterAll, expect, test } from 'vitest';

import { startServerProcess } from '../support/serverProcess';
import { ALERT_COMMITTED, ALERT_WRITTEN, createProxiedDatabase } from './support/proxiedDatabase';
import { startFleet } from './support/fleet';

const database = await createProxiedDatabase();
const smtpSink = await startSmtpSink(systemClock);
const server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: smtpSink.url });
afterAll(async () => {
  await server.close();
  await Promise.all([smtpSink.close(), database.close()]);
});

test('kill -9 between the commit of an alert and its PUBACK', async () => {
  const fleet = await startFleet(server);
  // Withholding the reply to COMMIT keeps the server at that point until the signal arrives.
  const committed = database.setModeAfter(ALERT_COMMITTED, 'stalled');
  fleet.bufferAlertCauses();
  await committed;

  expect(await server.stop('SIGKILL')).toEqual([null, 'SIGKILL']);
  database.setMode('cut');
  database.setMode('forwarding');
  await server.start();

  await fleet.verifyDelivery(smtpSink.listMessages);
});

test('SIGTERM during the transaction of an alert exits with 0', async () => {
  const fleet = await startFleet(server);
  const written = database.setModeAfter(ALERT_WRITTEN, 'forwarding');
  fleet.bufferAlertCauses();
  await written;

  expect(await server.stop('SIGTERM')).toEqual([0, null]);
  await server.start();

  await fleet.verifyDelivery(smtpSink.listMessages);
});
