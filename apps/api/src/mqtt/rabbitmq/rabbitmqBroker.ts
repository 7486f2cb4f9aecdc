import type { ServiceContext } from '../../core/context';
import { serializeJson } from '../../core/serializedJson';
import { splitUrlList } from '../../core/settings';
import { StartupError } from '../../core/startupError';
import {
  type ConnectionRevoker,
  createConnectionRevoker,
} from '../../services/connectionRevocations';
import { suspendCollar } from '../../services/devices/collarAuthentication';
import { type BrokerTransport, getTopicQos, type UplinkHandler } from '../transport';
import { type AmqpConnection, openAmqpConnection } from './connection';
import { createFloodGuard } from './floodGuard';
import { createManagementApi, type ManagementApi } from './managementApi';
import { convertTopicToRoutingKey, MQTT_EXCHANGE, QUEUE_POLICIES } from './topology';
import { consumeUplinks } from './uplinkConsumer';

/** Also verifies the management API's address and credentials, which revocations depend on. */
async function setQueuePolicies(managementApi: ManagementApi): Promise<void> {
  await Promise.all(QUEUE_POLICIES.map(managementApi.setPolicy)).catch(({ message }: Error) => {
    throw new StartupError(
      `Cannot use RabbitMQ's management API (${message}): correct RABBITMQ_MANAGEMENT_URL, and give the user in RABBITMQ_URL the administrator tag.`,
    );
  });
}

/** Collars and apps connect to RabbitMQ over MQTT, and every replica connects to it over AMQP. */
export function createRabbitmqBroker(urlList: string): BrokerTransport {
  const urls = splitUrlList(urlList);
  // Two connections, because an alarm blocks a publishing one, acknowledgements included.
  let publisher: AmqpConnection | undefined;
  let consumer: AmqpConnection | undefined;
  let revoker: ConnectionRevoker | undefined;

  async function startBroker(context: ServiceContext, handleUplink: UplinkHandler): Promise<void> {
    publisher = await openAmqpConnection(urls, context.logger);
    const managementApi = createManagementApi(urls, context.settings.rabbitmqManagementUrl);
    await setQueuePolicies(managementApi);
    revoker = createConnectionRevoker(context, managementApi.closeConnections);
    const admitUplink = createFloodGuard(context, suspendCollar.bind(null, context, revoker));
    consumer = await openAmqpConnection(urls, context.logger, (session) =>
      consumeUplinks(context, session, { admitUplink, handleUplink }),
    );
  }

  async function closeBroker(): Promise<void> {
    await consumer?.close();
    await Promise.all([publisher?.close(), revoker?.close()]);
  }

  return {
    publish(topic, message) {
      const payload = Buffer.from(serializeJson(message));
      // RabbitMQ delivers a persistent message at QoS 1, and any other at QoS 0.
      publisher?.getChannel()?.publish(MQTT_EXCHANGE, convertTopicToRoutingKey(topic), payload, {
        persistent: getTopicQos(topic) === 1,
      });
    },
    async disconnectClients(transaction, selector) {
      const userIds = 'userIds' in selector ? selector.userIds : [selector.userId];
      // A connection authenticated just before the token's deletion may not be listed yet. Other
      // revocations need no second pass, because that connection's subscriptions are denied.
      const isRepeated = 'sessionId' in selector;
      await revoker?.revokeConnections(transaction, userIds, { isRepeated });
    },
    retryDueRevocations: async () => revoker?.retryDueRevocations(),
    isAvailable: () => Boolean(publisher?.getChannel() && consumer?.getChannel()),
    async listen(context, _httpServer, handleUplink) {
      try {
        await startBroker(context, handleUplink);
      } catch (error) {
        await closeBroker();
        throw error;
      }
      return { port: 0, close: closeBroker };
    },
  };
}
