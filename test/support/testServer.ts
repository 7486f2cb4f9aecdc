import { type Settings, settingsSchema } from '@roamwell/api/core/settings';
import { createAdviceModel } from '@roamwell/api/integrations/advice/createAdviceModel';
import type { MailMessage } from '@roamwell/api/integrations/mailer';
import { createMqttPushGateway } from '@roamwell/api/integrations/mqttPushGateway';
import { createServer, type Integrations } from '@roamwell/api/server';
import type { Alert } from '@roamwell/contracts/alerts';

import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on free ports and a temporary database, and records mail and pushes. */
export async function startTestServer(
  settingOverrides: Partial<Settings> = {},
  integrationOverrides: Partial<Integrations> = {},
) {
  const database = await createTestDatabase();
  const clock = createTestClock();
  const sentMail: MailMessage[] = [];
  const sentPushes: { userId: string; alert: Alert }[] = [];
  const settings = settingsSchema.parse({
    databaseUrl: database.url,
    databaseTimeoutMs: 60_000,
    publicUrl: 'http://127.0.0.1',
    smtpUrl: 'smtp://127.0.0.1',
    mailFrom: 'alerts@roamwell.test',
    port: 0,
    mqttPort: 0,
    logLevel: 'error',
    userRateLimit: 1_000_000,
    addressRateLimit: 1_000_000,
    ...settingOverrides,
  });
  const integrations: Integrations = {
    clock,
    mailer: { sendMail: async (message) => void sentMail.push(message) },
    adviceModel: createAdviceModel(settings),
    createPushGateway: (broker) => ({
      send(userId, alert) {
        sentPushes.push({ userId, alert });
        return createMqttPushGateway(broker).send(userId, alert);
      },
    }),
    ...integrationOverrides,
  };

  let server = await createServer(settings, integrations).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  const { httpPort, mqttPort } = server;
  return {
    baseUrl: `http://127.0.0.1:${httpPort}`,
    mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
    clock,
    sentMail,
    sentPushes,
    get context() {
      return server.context;
    },
    get ingestCounters() {
      return server.ingestCounters;
    },
    /** Restarts on the same ports and database. `whileStopped` runs in between. */
    async restart(whileStopped?: () => unknown) {
      await server.close();
      await whileStopped?.();
      server = await createServer({ ...settings, port: httpPort, mqttPort }, integrations);
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
