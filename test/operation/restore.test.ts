import { allocateConfigVersion } from '@roamwell/api/repositories/configVersions';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { dropDatabase, replaceDatabaseName } from '@roamwell/dev/database/localDatabase';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createRectangle } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { listFences } from '../support/records';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';

const server = await startTestServer();
afterAll(() => server.close());

async function copyDatabase(sourceUrl, targetUrl) {
  const getName = (url) => new URL(url).pathname.slice(1);
  await dropDatabase(targetUrl);
  const client = new pg.Client(replaceDatabaseName(sourceUrl, 'postgres'));
  await client.connect();
  await client
    .query(`CREATE DATABASE ${getName(targetUrl)} TEMPLATE ${getName(sourceUrl)}`)
    .finally(() => client.end());
}

test('a config that a collar received after the backup confirms no edit made after the restore', async () => {
  const { databaseUrl } = server.context.settings;
  const backup = await createTestDatabase();
  onTestFinished(backup.drop);
  const { owner, fence, collar, credentials } = await createTrackedDog(server);
  const savePolygon = (polygon) =>
    owner.call(fenceEndpoints.updateFence, { params: fence, body: { ...fence, polygon } });
  const { configVersion } = await collar.acknowledgeConfig();

  await server.restart(() => copyDatabase(databaseUrl, backup.url));
  await savePolygon(createRectangle(0, 0, 500, 500));
  const connection = await connectCollar(server, credentials, { configVersion });
  const { configVersion: lostVersion } = await connection.acknowledgeConfig();
  await server.restart(() => copyDatabase(backup.url, databaseUrl));
  const { polygon } = await savePolygon(createRectangle(0, 0, 200, 200));
  const newConnection = await connectCollar(server, credentials, { configVersion: lostVersion });

  expect(await listFences(owner)).toMatchObject([{ syncState: 'pending' }]);
  expect((await newConnection.acknowledgeConfig()).fences).toMatchObject([{ polygon }]);
  expect(await listFences(owner)).toMatchObject([{ syncState: 'synced' }]);
});

test('config versions keep rising while the clock is behind the last one', async () => {
  const { db } = server.context;
  const futureVersion = (await allocateConfigVersion(db)) * 2;
  await sql`SELECT setval('config_versions', ${futureVersion})`.execute(db);
  expect(await allocateConfigVersion(db)).toBe(futureVersion + 1);
});
