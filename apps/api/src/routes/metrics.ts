import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { ServiceContext } from '../core/context';
import type { IngestCounters } from '../ingest/pipeline';
import type { UplinkHandler } from '../mqtt/transport';
import { getNotificationLagS } from '../services/readiness';

export type Ingest = { counters: IngestCounters; handleUplink: UplinkHandler };

const INGEST_COUNTERS: [keyof IngestCounters, name: string, help: string][] = [
  ['invalidMessageCount', 'invalid_messages', 'Uplinks acknowledged and dropped'],
  ['discardedRecordCount', 'discarded_records', 'Valid records that were not stored'],
  ['rejectedMessageCount', 'rejected_messages', 'Uplinks whose transaction failed'],
];

/** Collecting these visits every socket, which blocks the event loop for 90 ms at 10,000 collars. */
const SOCKET_SCANNING_METRICS = [
  'process_open_fds',
  'nodejs_active_handles',
  'nodejs_active_handles_total',
  'nodejs_active_resources',
  'nodejs_active_resources_total',
];

function registerSampledMetrics(
  registry: Registry,
  context: ServiceContext,
  counters: IngestCounters,
): void {
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  for (const name of SOCKET_SCANNING_METRICS) registry.removeSingleMetric(name);
  for (const [key, name, help] of INGEST_COUNTERS) {
    new Counter({
      name: `roamwell_ingest_${name}_total`,
      help,
      registers,
      collect() {
        this.reset();
        this.inc(counters[key]);
      },
    });
  }
  new Gauge({
    name: 'roamwell_broker_available',
    help: '1 while this process can receive and publish MQTT messages',
    registers,
    collect() {
      this.set(Number(context.broker.isAvailable()));
    },
  });
  new Gauge({
    name: 'roamwell_notification_lag_seconds',
    help: 'Time since the oldest unsent notification became due; NaN without a database',
    registers,
    async collect() {
      this.set(await getNotificationLagS(context).catch(() => NaN));
    },
  });
}

/**
 * Serves /metrics on `internalApp`, and returns `handleUplink` with timing added. Labels hold
 * route patterns and never ids, so their cardinality is bounded.
 */
export function registerMetrics(
  internalApp: FastifyInstance,
  publicApp: FastifyInstance,
  context: ServiceContext,
  { counters, handleUplink }: Ingest,
): UplinkHandler {
  const registry = new Registry();
  registerSampledMetrics(registry, context, counters);
  const requestDuration = new Histogram({
    name: 'roamwell_http_request_duration_seconds',
    help: 'Time from a request to its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const uplinkDuration = new Histogram({
    name: 'roamwell_ingest_duration_seconds',
    help: 'Time from receiving an uplink to its commit',
    registers: [registry],
  });

  publicApp.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });
  internalApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return async (collarId, payload) => {
    const startMs = performance.now();
    await handleUplink(collarId, payload);
    uplinkDuration.observe((performance.now() - startMs) / 1000);
  };
}
