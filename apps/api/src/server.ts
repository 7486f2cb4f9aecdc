import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { PushSender } from '@roamwell/contracts/push';

import type { Clock } from './core/clock';
import type { Broker, ServiceContext } from './core/context';
import { createLogger } from './core/logger';
import type { Settings } from './core/settings';
import { waitForListener } from './core/startupError';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { Mailer } from './integrations/mailer';
import { createHttpServer } from './routes/httpServer';

export type Integrations = {
  clock: Clock;
  mailer: Mailer;
  createPushGateway: (broker: Broker) => PushSender;
};

export type Server = {
  context: ServiceContext;
  httpPort: number;
  mqttPort: number;
  close: () => Promise<void>;
};

/** Migrates the database, then starts the listeners and the workers. */
export async function createServer(
  settings: Settings,
  { createPushGateway, ...integrations }: Integrations,
): Promise<Server> {
  const db = await connectDatabase(settings.databaseUrl);
  await migrateDatabase(db);
  const broker: Broker = { publish: () => undefined, disconnectClients: () => undefined };
  const context: ServiceContext = {
    ...integrations,
    db,
    settings,
    broker,
    logger: createLogger(settings.logLevel),
    pushGateway: createPushGateway(broker),
    signals: new EventEmitter(),
  };
  const app = await createHttpServer(context);
  await waitForListener(
    app.listen({ host: settings.host, port: settings.port }),
    'PORT',
    settings.port,
  );
  return {
    context,
    httpPort: (app.server.address() as AddressInfo).port,
    mqttPort: settings.mqttPort,
    async close() {
      await app.close();
      await db.destroy();
    },
  };
}
