import { systemClock } from '@roamwell/api/core/clock';
import { createAdviceModel } from '@roamwell/api/integrations/advice/createAdviceModel';
import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { createServer } from '@roamwell/api/server';

import { getLocalHost, getPublicHost } from './addresses';
import { type CollarFleet, startCollarFleet } from './collar/fleet';
import { startConsole } from './console/server';
import { createMissingDatabase } from './database/localDatabase';
import { seedDatabase } from './seed/seedDatabase';
import type { DevSettings } from './settings';
import { createFakePushGateway } from './stand-ins/fakePushGateway';
import { startSmtpSink } from './stand-ins/smtpSink';

type Closable = { close: () => Promise<void> };

export type DevStack = Closable & {
  apiPort: number;
  mqttPort: number;
  consolePort: number;
  fleet: CollarFleet;
};

/** Starts everything but Expo: the real API with stand-ins, the simulators and the console. */
export async function startDevStack(settings: DevSettings): Promise<DevStack> {
  const { host, mailFrom } = settings;
  const clock = systemClock;
  const resources: Closable[] = [];

  function trackResource<Resource extends Closable>(resource: Resource): Resource {
    resources.unshift(resource);
    return resource;
  }

  async function closeStack(): Promise<void> {
    for (const resource of resources.splice(0)) await resource.close();
  }

  try {
    await createMissingDatabase(settings.databaseUrl);
    const pushGateway = createFakePushGateway(clock);
    const smtpSink = trackResource(await startSmtpSink(clock));
    const {
      smtpUrl = smtpSink.url,
      publicUrl = `http://${getPublicHost(host)}:${settings.appPort}`,
    } = settings;
    await seedDatabase({ ...settings, smtpUrl, publicUrl });
    const { context, httpPort, mqttPort } = trackResource(
      await createServer(
        { ...settings, smtpUrl, publicUrl },
        {
          clock,
          mailer: createSmtpMailer(smtpUrl, mailFrom),
          adviceModel: createAdviceModel(settings),
          createPushGateway: () => pushGateway,
        },
      ),
    );

    const localHost = getLocalHost(host);
    const fleet = trackResource(await startCollarFleet(context, `mqtt://${localHost}:${mqttPort}`));
    const { port: consolePort } = trackResource(
      await startConsole({ db: context.db, fleet, pushGateway, smtpSink }, settings),
    );
    return { apiPort: httpPort, mqttPort, consolePort, fleet, close: closeStack };
  } catch (error) {
    await closeStack();
    throw error;
  }
}
