import type { Clock } from '@roamwell/api/core/clock';
import type { ServiceContext } from '@roamwell/api/core/context';
import type { Settings } from '@roamwell/api/core/settings';
import { createAdviceModel } from '@roamwell/api/integrations/advice/createAdviceModel';
import { createServer } from '@roamwell/api/server';
import { accountEndpoints, type SignInRequest } from '@roamwell/contracts/accounts';

import { type ApiClient, createApiClient } from '../apiClient';

const HOST = '127.0.0.1';

export type SeedServer = {
  context: ServiceContext;
  apiUrl: string;
  mqttUrl: string;
  clock: Clock & { advanceTime: (durationMs: number) => void };
};

/** Runs `seed` on the real server, with its clock set to `startMs` and no push or e-mail. */
export async function runSeedServer<Result>(
  settings: Settings,
  startMs: number,
  seed: (server: SeedServer) => Promise<Result>,
): Promise<Result> {
  let offsetMs = startMs - Date.now();
  const clock: SeedServer['clock'] = {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs) => void (offsetMs += durationMs),
  };
  const server = await createServer(
    { ...settings, host: HOST, port: 0, mqttPort: 0 },
    {
      clock,
      mailer: { sendMail: () => Promise.resolve() },
      adviceModel: createAdviceModel(settings),
      createPushGateway: () => ({ send: () => Promise.resolve() }),
    },
  );
  try {
    const apiUrl = `http://${HOST}:${server.httpPort}`;
    const mqttUrl = `mqtt://${HOST}:${server.mqttPort}`;
    return await seed({ context: server.context, apiUrl, mqttUrl, clock });
  } finally {
    await server.close();
  }
}

export async function signInUser(apiUrl: string, body: SignInRequest): Promise<ApiClient> {
  const { token } = await createApiClient(apiUrl).call(accountEndpoints.signIn, { body });
  return createApiClient(apiUrl, token);
}
