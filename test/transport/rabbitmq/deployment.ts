import { systemClock } from '@roamwell/api/core/clock';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';

import { findFreePorts, startServerProcess } from '../../support/serverProcess';
import { createTestDatabase } from '../../support/testDatabase';
import { startLoadBalancer } from './loadBalancer';
import { startRabbitmqNode } from './rabbitmqNode';

/** Starts a RabbitMQ node and two server processes that share a temporary database. */
export async function startDeployment() {
  const resources = [];
  function trackResource(resource) {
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
    const internalPorts = [];
    const loadBalancer = trackResource(await startLoadBalancer(internalPorts));
    const node = trackResource(await startRabbitmqNode(loadBalancer.port));
    internalPorts.push(...(await findFreePorts(2)));

    const startingReplicas = internalPorts.map(async (internalPort) => {
      const replica = await startServerProcess({
        DATABASE_URL: database.url,
        SMTP_URL: smtpSink.url,
        INTERNAL_PORT: String(internalPort),
        RABBITMQ_URL: node.amqpUrl,
        RABBITMQ_MANAGEMENT_URL: node.managementUrl,
      });
      const metricsUrl = `http://127.0.0.1:${internalPort}/metrics`;
      return trackResource({ ...replica, metricsUrl, mqttUrl: node.mqttUrl, ca: node.ca });
    });
    // If one fails, the other must be tracked before the cleanup runs.
    await Promise.allSettled(startingReplicas);
    return {
      node,
      smtpSink,
      replicas: await Promise.all(startingReplicas),
      close: closeDeployment,
    };
  } catch (error) {
    await closeDeployment();
    throw error;
  }
}
