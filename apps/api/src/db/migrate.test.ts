import { randomUUID } from 'node:crypto';

import { buildDogBody, buildFenceBody } from '@roamwell/test/support/requestBodies';
import { createShorelineRing } from '@roamwell/test/support/rings';
import { createTestDatabase } from '@roamwell/test/support/testDatabase';
import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from './database';
import { migrateDatabase } from './migrate';
import { migrationScripts } from './migrations';

async function connectEmptyDatabase(poolCount) {
  const database = await createTestDatabase();
  const pools = await Promise.all(
    Array.from({ length: poolCount }, () => connectDatabase(database.url)),
  );
  onTestFinished(async () => {
    await Promise.all(pools.map((db) => db.destroy()));
    await database.drop();
  });
  return pools;
}

test('applies every migration to an empty database, and none the second time', async () => {
  const [db] = await connectEmptyDatabase(1);
  expect(await migrateDatabase(db)).toEqual(Object.keys(migrationScripts));
  expect(await migrateDatabase(db)).toEqual([]);
});

test('applies each migration once when replicas start together', async () => {
  const pools = await connectEmptyDatabase(4);
  const appliedNames = await Promise.all(pools.map(migrateDatabase));
  expect(appliedNames.flat()).toEqual(Object.keys(migrationScripts));
});

test('refuses a database that a newer release has migrated', async () => {
  const [db] = await connectEmptyDatabase(1);
  await migrateDatabase(db);
  await sql`INSERT INTO kysely_migration VALUES ('9999-future', ${new Date().toISOString()})`.execute(
    db,
  );
  await expect(migrateDatabase(db)).rejects.toThrow('has migration 9999-future of a newer release');
});

test('keeps the rows of a 1.0.0 database, and continues its config versions', async () => {
  const [db] = await connectEmptyDatabase(1);
  const migrations = Object.entries(migrationScripts).map(([name, script]) => [
    name,
    { up: (transaction) => sql.raw(script).execute(transaction) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  await new Migrator({ db: db.withoutPlugins(), provider }).migrateTo('0010-advice');
  const insertRow = (tableName, values) =>
    db.insertInto(tableName).values(values).returningAll().executeTakeFirstOrThrow();
  const profile = { email: 'ann@roamwell.test', displayName: 'Ann', units: 'metric' };
  const user = await insertRow('users', { ...profile, createdAt: new Date() });
  const household = await insertRow('households', { ownerId: user.id, timeZone: 'UTC' });
  const secretHash = Buffer.alloc(32);
  const collar = await insertRow('collars', { serial: 'RW', secretHash, configState: '{}' });
  const now = new Date();
  const record = { id: randomUUID(), householdId: household.id, createdAt: now };
  const dog = await insertRow('dogs', { ...buildDogBody(), ...record, fenceFeedback: '{}' });
  await insertRow('dogStates', { dogId: dog.id, householdId: household.id, state: '{}' });
  const fence = await insertRow('fences', {
    ...buildFenceBody({ polygon: JSON.stringify(createShorelineRing(1000)) }),
    ...record,
    areaAcres: 3000,
    version: 1,
    configVersion: household.configVersion,
    updatedAt: now,
  });
  const event = { dogId: dog.id, eventId: randomUUID() };
  const period = { startedAt: now, reportedAt: now, endsAt: now };
  const incident = await insertRow('incidents', { id: randomUUID(), ...event, ...period });
  const measurements = { ts: now, speedMps: 9, motionStress: true };
  const dangerEvent = await insertRow('dangerEvents', { ...event, ...measurements });

  expect(await migrateDatabase(db)).toEqual(Object.keys(migrationScripts).slice(10));

  const rowsByTable = {
    households: household,
    collars: collar,
    fences: fence,
    incidents: incident,
    dangerEvents: dangerEvent,
  };
  for (const [tableName, row] of Object.entries(rowsByTable))
    expect(await db.selectFrom(tableName).selectAll().execute()).toMatchObject([row]);
  const { rows } = await sql`UPDATE households SET config_version = DEFAULT RETURNING *`.execute(
    db,
  );
  expect(rows[0].configVersion).toBeGreaterThan(household.configVersion);
});
