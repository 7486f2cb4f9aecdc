import { accountEndpoints, type SignInRequest } from '@roamwell/contracts/accounts';
import { createApiClient } from '@roamwell/dev/apiClient';
import { devSettingsSchema } from '@roamwell/dev/settings';
import { startDevStack } from '@roamwell/dev/stack';

import { createTestDatabase } from './testDatabase';

/** Starts the stack of `npm run dev`, without Expo, on free ports and a missing database. */
export async function startTestDevStack() {
  const database = await createTestDatabase();
  await database.drop();
  const settings = devSettingsSchema.parse({
    databaseUrl: database.url,
    port: 0,
    mqttPort: 0,
    consolePort: 0,
    userRateLimit: 1_000_000,
  });
  let stack = await startDevStack(settings).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  const { apiPort, consolePort } = stack;
  const baseUrl = `http://127.0.0.1:${apiPort}`;

  return {
    settings,
    baseUrl,
    consoleUrl: `http://127.0.0.1:${consolePort}`,
    async signIn(body: SignInRequest) {
      const session = await createApiClient(baseUrl).call(accountEndpoints.signIn, { body });
      return { ...createApiClient(baseUrl, session.token), ...session };
    },
    async restart(whileStopped?: () => unknown) {
      await stack.close();
      await whileStopped?.();
      stack = await startDevStack({ ...settings, port: apiPort, consolePort });
    },
    async close() {
      await stack.close();
      await database.drop();
    },
  };
}
