import { systemClock } from '@roamwell/api/core/clock';
import { getFixTopic } from '@roamwell/contracts/topics';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { getPosition } from '../support/coordinates';
import { connectApp } from '../support/mqttClients';
import { startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { createTrackedDog } from '../support/trackedDog';

const database = await createTestDatabase();
const smtpSink = await startSmtpSink(systemClock);
afterAll(() => Promise.all([database.drop(), smtpSink.close()]));
const environment = { DATABASE_URL: database.url, SMTP_URL: smtpSink.url };

test('logs JSON lines with no secret, e-mail address or coordinate, at the debug level too', async () => {
  const server = await startServerProcess({ ...environment, LOG_LEVEL: 'debug' });
  onTestFinished(() => server.close());
  const { owner, collar, credentials } = await createTrackedDog(server);
  const position = getPosition(50, 50);
  const query = `lat=${position.lat}&lng=${position.lng}&token=${owner.token}`;
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };

  await connectApp(server, owner, [getFixTopic(credentials.id)]);
  await collar.sendFix(position);
  await collar.sendMessage(`{"lat":${position.lat},}`);
  // PostgreSQL quotes the whole row when it refuses one.
  await sql`ALTER TABLE fixes ADD CHECK (speed_mps <> 13)`.execute(server.context.db);
  await collar.sendFix(position, { speedMps: 13 });
  for (const path of [`/dogs?${query}`, `/missing/${owner.token}?${query}`, `/%zz?${query}`]) {
    await fetch(server.baseUrl + path, { headers });
  }
  await fetch(`${server.baseUrl}/fences`, { method: 'POST', headers, body: `[${position.lat},` });
  expect(await server.stop()).toEqual([0, null]);

  const output = server.getOutput();
  const entries = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.map(({ msg }) => msg)).toEqual(
    expect.arrayContaining(['Dropped an invalid uplink', 'Dropped an unstorable uplink']),
  );
  expect(entries.map(({ req }) => req)).toContainEqual({ method: 'POST', route: '/fences' });
  const { token, password, user } = owner;
  for (const value of [token, password, user.email, credentials.secret, '44.500', '93.199']) {
    // A response time can have the same digits as a coordinate.
    expect(output.replace(/"responseTime":[\d.]+/g, '')).not.toContain(value);
  }
});

test('exits with one line when collars would connect off loopback without TLS', async () => {
  await expect(startServerProcess({ ...environment, HOST: '192.0.2.1' })).rejects.toThrow(
    /^Exited with code 1: Collars would connect to HOST 192.0.2.1 without TLS: .+\n$/,
  );
});
