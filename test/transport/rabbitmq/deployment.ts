import { systemClock } from '@roamwell/api/core/clock';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';

import { findFreePorts, startServerProcess } from '../../support/serverProcess';
import { createTestDatabase } from '../../support/testDatabase';
import { startLoadBalancer } from './loadBalancer';
import { type ClusterOptions, startRabbitmqCluster } from './rabbitmqCluster';

type Closable = { close: () => Promise<unknown> };

/** Starts RabbitMQ and two server processes that share a temporary database. */
export async function startDeployment(
  options: ClusterOptions & { serverArguments?: string[] } = {},
) {
  const resources: Closable[] = [];
  function trackResource<Resource extends Closable>(resource: Resource) {
    resources.unshift(resource);
    return resource;
  }
  async function closeDeployment() {
    for (const resource of resources) await resource.close();
  }

  try {
    const database = await createTestDatabase();
    trackResource({ close: database.drop });
    const smtpSink = trackResource(await startSmtpSink(systemClock));
    const internalPorts: number[] = [];
    const loadBalancer = trackResource(await startLoadBalancer(internalPorts));
    const { nodes, ca, certFile } = trackResource(
      await startRabbitmqCluster(loadBalancer.port, options),
    );

    /** The result's broker addresses are those of the first node. */
    async function startReplica(environment: Record<string, string> = {}) {
      const [internalPort] = await findFreePorts(1);
      const replica = await startServerProcess(
        {
          DATABASE_URL: database.url,
          SMTP_URL: smtpSink.url,
          INTERNAL_PORT: String(internalPort),
          RABBITMQ_URL: nodes.map(({ amqpUrl }) => amqpUrl).join(),
          RABBITMQ_MANAGEMENT_URL: nodes.map(({ managementUrl }) => managementUrl).join(),
          NODE_EXTRA_CA_CERTS: certFile,
          ...environment,
        },
        options.serverArguments,
      );
      internalPorts.push(internalPort);
      const metricsUrl = `http://127.0.0.1:${internalPort}/metrics`;
      const [{ amqpUrl, mqttUrl }] = nodes;
      return trackResource({ ...replica, metricsUrl, amqpUrl, mqttUrl, ca });
    }

    const startingReplicas = [startReplica(), startReplica()];
    // If one fails, the other must be tracked before the cleanup runs.
    await Promise.allSettled(startingReplicas);
    const replicas = await Promise.all(startingReplicas);
    return { nodes, loadBalancer, smtpSink, replicas, startReplica, close: closeDeployment };
  } catch (error) {
    await closeDeployment();
    throw error;
  }
}
