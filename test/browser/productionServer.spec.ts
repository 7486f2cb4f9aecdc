import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { systemClock } from '@roamwell/api/core/clock';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';

import { createCertificate } from '../support/certificates';
import { getPosition } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { findFreePorts, startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { pressButton } from './support/buttons';
import { drawVertices, getFenceStatus } from './support/fences';
import { test as baseTest, expect } from './support/fixtures';
import { getDogPin, getDogRow } from './support/liveMap';
import { getCenter, offsetPoint } from './support/pointer';
import { WEB_ROOT } from './support/webBuild';

const EMAIL = 'owner@roamwell.test';
const PASSWORD = 'correct horse';

async function runScript(scriptArguments: string[], environment = {}) {
  const env = { ...process.env, ...environment };
  return (await promisify(execFile)('npm', ['run', '-s', ...scriptArguments], { env })).stdout;
}

/** Replaces the in-process server with the release bundle, configured only by its environment. */
const test = baseTest.extend({
  server: async ({}, provide, testInfo) => {
    await runScript(['build:api']);
    const { certFile, keyFile, ca } = await createCertificate(testInfo.outputPath());
    const [internalPort] = await findFreePorts(1);
    const database = await createTestDatabase();
    const smtpSink = await startSmtpSink(systemClock);
    const server = await startServerProcess(
      {
        DATABASE_URL: database.url,
        SMTP_URL: smtpSink.url,
        WEB_ROOT,
        MQTT_TLS_CERT_FILE: certFile,
        MQTT_TLS_KEY_FILE: keyFile,
        INTERNAL_PORT: String(internalPort),
        LOG_LEVEL: 'debug',
      },
      ['apps/api/dist/main.js'],
    );
    await provide({
      ...server,
      ca,
      mqttUrl: server.mqttUrl.replace('mqtt:', 'mqtts:'),
      databaseUrl: database.url,
      metricsUrl: `http://127.0.0.1:${internalPort}/metrics`,
    });
    await server.close();
    await Promise.all([smtpSink.close(), database.drop()]);
  },
});

test('the release builds take a new user from sign-up to a synced fence and an exit alert', async ({
  page,
  server,
}) => {
  const credentials = JSON.parse(
    await runScript(['collars:provision', '--', '--count', '1'], {
      DATABASE_URL: server.databaseUrl,
    }),
  );
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await page.getByLabel('Your name').fill('New Owner');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByRole('button', { name: /Add (your first )?dog/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await page.getByLabel('Birth date').fill('2021-04-30');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Weight').fill('28 lb');
  await pressButton(page, 'Continue');
  await page.getByLabel('Serial number').fill(credentials.serial);
  await pressButton(page, 'Pair collar');
  await expect(getDogRow(page, 'Biscuit')).toContainText('Waiting for location');

  const collar = await connectCollar(server, credentials);
  await collar.acknowledgeConfig();
  await collar.sendFix(getPosition(50, 50));
  await expect(getDogPin(page, 'Biscuit')).toBeVisible();

  await pressButton(page, 'Draw fence');
  const dogPoint = await getCenter(page.getByRole('img', { name: 'Biscuit on the map' }));
  await drawVertices(page, [
    offsetPoint(dogPoint, -140, -100),
    offsetPoint(dogPoint, 120, -100),
    offsetPoint(dogPoint, 0, 140),
  ]);
  await page.getByLabel('Fence name').fill('Yard');
  await pressButton(page, 'Save');
  await expect(getFenceStatus(page, 'Yard')).toHaveText('Syncing to collar…');
  await collar.acknowledgeConfig();
  await expect(getFenceStatus(page, 'Yard')).toHaveText('Synced');

  await collar.sendFix(getPosition(50, 50));
  const exitFix = await collar.sendFix(getPosition(2000, 50));
  await expect(page.getByRole('alert').filter({ hasText: 'Biscuit left Yard' })).toBeVisible();

  const metrics = await (await fetch(server.metricsUrl)).text();
  expect(metrics).toContain('roamwell_ingest_duration_seconds_count 6\n');
  // The app and the collar are still connected.
  expect(await server.stop('SIGTERM')).toEqual([0, null]);
  for (const privateValue of [EMAIL, PASSWORD, credentials.secret, exitFix.lat, exitFix.lng])
    expect(server.getOutput()).not.toContain(String(privateValue));
});
