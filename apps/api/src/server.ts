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
import { createIngestPipeline, type IngestCounters } from './ingest/pipeline';
import type { AdviceModel } from './integrations/advice/adviceModel';
import type { Mailer } from './integrations/mailer';
import { createEmbeddedBroker } from './mqtt/embedded/embeddedBroker';
import { createRabbitmqBroker } from './mqtt/rabbitmq/rabbitmqBroker';
import { createHttpServer } from './routes/httpServer';
import { createInternalServer } from './routes/internalServer';
import { startNotificationWorker } from './workers/notificationWorker';
import { startSweep } from './workers/sweep';

export type Integrations = {
  clock: Clock;
  mailer: Mailer;
  adviceModel: AdviceModel;
  createPushGateway: (broker: Broker) => PushSender;
};

export type Server = {
  context: ServiceContext;
  ingestCounters: IngestCounters;
  httpPort: number;
  mqttPort: number;
  close: () => Promise<void>;
};

/** For the sweep and the notification worker, in addition to one per ingest partition. */
const WORKER_CONNECTION_COUNT = 4;

type Cleanup = () => Promise<unknown>;

/** Pushes a cleanup for each resource that it opens. */
async function startComponents(
  settings: Settings,
  { createPushGateway, ...integrations }: Integrations,
  cleanups: Cleanup[],
): Promise<Omit<Server, 'close'>> {
  const { databaseUrl, databaseTimeoutMs: timeoutMs } = settings;
  const migrationDb = await connectDatabase(databaseUrl);
  await migrateDatabase(migrationDb).finally(() => migrationDb.destroy());
  const db = await connectDatabase(databaseUrl, { timeoutMs });
  cleanups.push(() => db.destroy());
  // Ingest and the workers have their own pool, which requests that wait for a lock cannot exhaust.
  const workerDb = await connectDatabase(databaseUrl, {
    timeoutMs,
    poolSize: settings.ingestConcurrency + WORKER_CONNECTION_COUNT,
  });
  cleanups.push(() => workerDb.destroy());

  const { host, port, rabbitmqUrl } = settings;
  const broker = rabbitmqUrl ? createRabbitmqBroker(rabbitmqUrl) : createEmbeddedBroker();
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
  cleanups.push(() => app.close());

  const workerContext = { ...context, db: workerDb };
  const ingest = createIngestPipeline(workerContext);
  const internal = createInternalServer(context, app, ingest);
  const { handleUplink } = internal ?? ingest;
  const mqttListener = await broker.listen(context, app.server, handleUplink);
  cleanups.push(mqttListener.close, ingest.close);
  // Requests in flight still publish. The embedded broker cannot outlast HTTP, which carries it.
  if (rabbitmqUrl) cleanups.push(() => app.close());
  // The queues exist by now. RabbitMQ would acknowledge and drop a collar's uplink without them.
  if (internal) {
    cleanups.push(internal.close);
    await internal.listen();
  }
  await waitForListener(app.listen({ host, port }), 'PORT', port);
  cleanups.push(startNotificationWorker(workerContext).stop, startSweep(workerContext).stop);

  return {
    context,
    ingestCounters: ingest.counters,
    httpPort: (app.server.address() as AddressInfo).port,
    mqttPort: mqttListener.port,
  };
}

/** Migrates the database, then starts the listeners and the workers. */
export async function createServer(
  settings: Settings,
  integrations: Integrations,
): Promise<Server> {
  const cleanups: Cleanup[] = [];
  async function closeServer(): Promise<void> {
    for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
  }
  try {
    return { ...(await startComponents(settings, integrations, cleanups)), close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
