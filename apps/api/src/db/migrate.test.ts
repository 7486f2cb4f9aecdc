import { createTestDatabase } from '@roamwell/test/support/testDatabase';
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
