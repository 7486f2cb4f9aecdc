import { parseArgs } from 'node:util';

import { readSettings, settingsSchema } from '../core/settings';
import { runEntryPoint, StartupError } from '../core/startupError';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { provisionCollars } from '../services/devices/collars';

const MAX_COLLAR_COUNT = 100_000;

function readCollarCount(): number {
  const { values } = parseArgs({ options: { count: { type: 'string' } }, strict: false });
  const count = Number(String(values.count));
  if (Number.isInteger(count) && count >= 1 && count <= MAX_COLLAR_COUNT) return count;
  throw new StartupError(`--count must be a whole number from 1 to ${MAX_COLLAR_COUNT}.`);
}

await runEntryPoint(async () => {
  const count = readCollarCount();
  const { databaseUrl } = readSettings(settingsSchema.pick({ databaseUrl: true }));
  const db = await connectDatabase(databaseUrl);
  await migrateDatabase(db);
  for (const collar of await provisionCollars({ db }, count)) console.log(JSON.stringify(collar));
  await db.destroy();
});
