import { readSettings, settingsSchema } from '../core/settings';
import { runEntryPoint } from '../core/startupError';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';

await runEntryPoint(async () => {
  const { databaseUrl } = readSettings(settingsSchema.pick({ databaseUrl: true }));
  const db = await connectDatabase(databaseUrl);
  const appliedNames = await migrateDatabase(db);
  console.log(
    appliedNames.length ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date',
  );
  await db.destroy();
});
