import { Migrator, sql } from 'kysely';

import { StartupError } from '../core/startupError';
import type { Database } from './database';
import { migrationScripts } from './migrations';

/** Applies pending migrations under a lock, so replicas may start together. Returns their names. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  const migrations = Object.entries(migrationScripts).map(([name, script]) => [
    name,
    { up: (transaction: Database): Promise<unknown> => sql.raw(script).execute(transaction) },
  ]);
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    const { message } = error as Error;
    const unknownName = /previously executed migration (\S+) is missing/.exec(message)?.[1];
    throw new StartupError(
      unknownName
        ? `The database has migration ${unknownName} of a newer release: run that release, or restore a backup from before the upgrade.`
        : `Cannot migrate the database (${message}): check that DATABASE_URL names a Roamwell database that its user owns.`,
    );
  }
  return results.map(({ migrationName }) => migrationName);
}
