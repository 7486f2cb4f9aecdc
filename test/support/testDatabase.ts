import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@roamwell/dev/database/localDatabase';

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const databaseName = `roamwell_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, databaseName);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
