import { type BrokerTransport, getTopicQos } from '../transport';
import { type AmqpConnection, openAmqpConnection } from './connection';
import { type ConnectionRevoker, createConnectionRevoker } from './revocation';
import { convertTopicToRoutingKey, MQTT_EXCHANGE } from './topology';
import { consumeUplinks } from './uplinkConsumer';

/** Collars and apps connect to RabbitMQ over MQTT, and every replica connects to it over AMQP. */
export function createRabbitmqBroker(url: string): BrokerTransport {
  // Two connections, because an alarm blocks a publishing one, acknowledgements included.
  let publisher: AmqpConnection | undefined;
  let consumer: AmqpConnection | undefined;
  let revoker: ConnectionRevoker | undefined;

  async function closeBroker(): Promise<void> {
    await consumer?.close();
    await Promise.all([publisher?.close(), revoker?.close()]);
  }

  return {
    publish(topic, message) {
      const payload = Buffer.from(JSON.stringify(message));
      // RabbitMQ delivers a persistent message at QoS 1, and any other at QoS 0.
      publisher?.getChannel()?.publish(MQTT_EXCHANGE, convertTopicToRoutingKey(topic), payload, {
        persistent: getTopicQos(topic) === 1,
      });
    },
    disconnectClients: (selector) => revoker?.revokeClients(selector),
    isAvailable: () => Boolean(publisher?.getChannel() && consumer?.getChannel()),
    async listen(context, _httpServer, handleUplink) {
      try {
        publisher = await openAmqpConnection(url, context.logger);
        revoker = await createConnectionRevoker(context, url);
        consumer = await openAmqpConnection(url, context.logger, (session) =>
          consumeUplinks(context, session, handleUplink),
        );
      } catch (error) {
        await closeBroker();
        throw error;
      }
      return { port: 0, close: closeBroker };
    },
  };
}
