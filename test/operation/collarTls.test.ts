import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertCollarEncryption } from '@roamwell/api/mqtt/embedded/collarListener';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createCertificate } from '../support/certificates';
import { getPosition } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';

const directory = await mkdtemp(join(tmpdir(), 'roamwell-tls-'));
afterAll(() => rm(directory, { recursive: true }));
const { certFile, keyFile, ca } = await createCertificate(directory);

test('with a certificate, accepts collars over TLS only', async () => {
  const server = await startTestServer({ mqttTlsCertFile: certFile, mqttTlsKeyFile: keyFile });
  onTestFinished(() => server.close());
  const mqttUrl = server.mqttUrl.replace('mqtt:', 'mqtts:');

  const { collar, credentials, listFixes } = await createTrackedDog({ ...server, mqttUrl, ca });
  await collar.sendFix(getPosition(50, 50));

  expect(await listFixes()).toHaveLength(1);
  await expect(connectCollar(server, credentials)).rejects.toThrow();
});

test.each([
  ['no key', { mqttTlsCertFile: certFile }, /^MQTT_TLS_KEY_FILE is missing/],
  ['no certificate', { mqttTlsKeyFile: keyFile }, /^MQTT_TLS_CERT_FILE is missing/],
  [
    'swapped files',
    { mqttTlsCertFile: keyFile, mqttTlsKeyFile: certFile },
    /^Cannot load the TLS certificate .+ MQTT_TLS_KEY_FILE\.$/,
  ],
])('refuses to start with %s', async (_, settings, expectedMessage) => {
  await expect(startTestServer(settings)).rejects.toThrow(expectedMessage);
});

test.each(['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example.com'])(
  'refuses plain MQTT on %s',
  (host) => expect(() => assertCollarEncryption({ host })).toThrow('MQTT_TLS_PROXY=true'),
);

test.each([
  { host: '127.0.0.1' },
  { host: '::1' },
  { host: 'localhost' },
  { host: '0.0.0.0', mqttTlsProxy: true },
  { host: '0.0.0.0', mqttTlsCertFile: 'fullchain.pem' },
  { host: '0.0.0.0', rabbitmqUrl: 'amqp://rabbitmq.test' },
])('allows %o', (settings) => expect(() => assertCollarEncryption(settings)).not.toThrow());
