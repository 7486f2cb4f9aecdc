import { systemClock } from '@roamwell/api/core/clock';
import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { serviceEndpoints } from '@roamwell/contracts/service';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';
import { expect, onTestFinished, test, vi } from 'vitest';

import { getPosition } from '../support/coordinates';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';
import { ALERT_KINDS, startFleet } from './support/fleet';
import { ALERT_COMMITTED, ALERT_WRITTEN, createProxiedDatabase } from './support/proxiedDatabase';
import { startTcpProxy } from './support/tcpProxy';

async function startProxiedServer(settings = {}) {
  const database = await createProxiedDatabase();
  onTestFinished(database.close);
  const server = await startTestServer({
    databaseUrl: database.url,
    logLevel: 'silent',
    ...settings,
  });
  onTestFinished(server.close);
  return { database, server };
}

function listPushedKinds({ sentPushes }, { dogs }) {
  return dogs.map(({ owner }) =>
    sentPushes
      .filter(({ userId, alert }) => userId === owner.user.id && !alert.isRepeat)
      .map(({ alert }) => alert.kind)
      .sort(),
  );
}

test.each([
  ['cut', 'before the reply to a COMMIT', ALERT_COMMITTED, {}],
  ['stalled', 'while a transaction holds its locks', ALERT_WRITTEN, { databaseTimeoutMs: 4000 }],
])('a database link that is %s %s', async (mode, _point, pattern, settings) => {
  const { database, server } = await startProxiedServer(settings);
  const fleet = await startFleet(server);
  const outageStarted = database.setModeAfter(pattern, mode);
  fleet.bufferAlertCauses();
  await outageStarted;

  const { checkReadiness, checkLiveness } = serviceEndpoints;
  const responses = await Promise.all(
    [dogEndpoints.listDogs, checkReadiness, checkLiveness].map((endpoint) =>
      fleet.dogs[0].owner.send(endpoint),
    ),
  );
  const outageResponse = { status: 503, body: { code: 'databaseUnavailable' } };
  expect(responses).toMatchObject([outageResponse, outageResponse, { status: 200 }]);
  database.setMode('forwarding');

  await fleet.verifyDelivery(() => server.sentMail);
  expect(listPushedKinds(server, fleet)).toEqual(fleet.dogs.map(() => ALERT_KINDS));
});

test('after an hour without the database, only 10 more minutes of silence raise an offline alert', async () => {
  const { database, server } = await startProxiedServer();
  const { collar, getStatus, listAlertKinds } = await createTrackedDog(server);
  await collar.sendFix(getPosition(50, 50));
  const logError = vi.spyOn(server.context.logger, 'error');

  database.setMode('cut');
  await expect
    .poll(() => logError.mock.calls.map(([{ taskName }]) => taskName))
    .toContain('applyDogDeadlines');
  server.clock.advanceTime(60 * 60_000);
  database.setMode('forwarding');

  await expect.poll(getStatus).toMatchObject({ displayState: 'offline' });
  expect(await listAlertKinds()).toEqual([]);
  server.clock.advanceTime(10 * 60_000);
  await expect.poll(listAlertKinds).toEqual(['offline']);
});

test('an SMTP outage delays no push, and each e-mail is sent once afterwards', async () => {
  const smtpSink = await startSmtpSink(systemClock);
  onTestFinished(smtpSink.close);
  const smtpProxy = await startTcpProxy(smtpSink.url);
  onTestFinished(smtpProxy.close);
  smtpProxy.setMode('cut');
  const mailer = createSmtpMailer(smtpProxy.url, 'alerts@roamwell.test');
  const server = await startTestServer({ logLevel: 'silent' }, { mailer });
  onTestFinished(server.close);
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  const fleet = await startFleet(server);

  fleet.bufferAlertCauses();
  await expect
    .poll(() => listPushedKinds(server, fleet))
    .toEqual(fleet.dogs.map(() => ALERT_KINDS));
  server.clock.advanceTime(15_000);
  await expect
    .poll(() => new Set(logWarning.mock.calls.map(([{ alertId }]) => alertId)).size)
    .toBe(fleet.dogs.length * ALERT_KINDS.length);
  expect(smtpSink.listMessages()).toEqual([]);
  smtpProxy.setMode('forwarding');

  await fleet.verifyDelivery(smtpSink.listMessages);
});
