import { EventEmitter } from 'node:events';

import { systemClock } from '../core/clock';
import { createLogger } from '../core/logger';
import { readSettings, settingsSchema } from '../core/settings';
import { runEntryPoint } from '../core/startupError';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { runHealthJob } from '../services/health/healthJob';

await runEntryPoint(async () => {
  const settings = readSettings(settingsSchema.pick({ databaseUrl: true, logLevel: true }));
  const db = await connectDatabase(settings.databaseUrl);
  await migrateDatabase(db);
  const { dogCount, reminderCount } = await runHealthJob({
    db,
    clock: systemClock,
    logger: createLogger(settings.logLevel),
    // This process has no MQTT clients. A server delivers the notifications from the outbox.
    broker: {
      publish: () => undefined,
      disconnectClients: async () => undefined,
      isAvailable: () => false,
    },
    signals: new EventEmitter(),
  });
  console.log(`Dogs evaluated: ${dogCount}. New reminders: ${reminderCount}.`);
  await db.destroy();
});
