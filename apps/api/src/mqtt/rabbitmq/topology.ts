import { getUplinkTopic } from '@roamwell/contracts/topics';
import type { Channel } from 'amqplib';

/** RabbitMQ's MQTT plugin publishes to, and subscribes on, this exchange. */
export const MQTT_EXCHANGE = 'amq.topic';
const UPLINK_EXCHANGE = 'roamwell.uplinks';
export const DEAD_LETTER_QUEUE = 'roamwell.dead-letters';
/** Changing the count moves collars between queues, so it requires empty queues. */
const UPLINK_QUEUE_COUNT = 16;

export const UPLINK_QUEUES = Array.from(
  { length: UPLINK_QUEUE_COUNT },
  (_, index) => `${UPLINK_EXCHANGE}.${index}`,
);

/** Unlike the arguments of a declaration, a policy also changes the queues that already exist. */
export const QUEUE_POLICIES = [
  {
    name: UPLINK_EXCHANGE,
    // By default, a node failure can lose a message on its way to the dead-letter queue. This
    // strategy requires `reject-publish`, which has no effect without a length limit.
    definition: { 'dead-letter-strategy': 'at-least-once', overflow: 'reject-publish' },
  },
  // Without a limit, a dead letter is never dropped, and a requeued one goes to the back.
  { name: DEAD_LETTER_QUEUE, definition: { 'delivery-limit': -1 } },
].map((policy) => ({ ...policy, pattern: `^${policy.name}`, 'apply-to': 'quorum_queues' }));

export function getVirtualHost(amqpUrl: string): string {
  return decodeURIComponent(new URL(amqpUrl).pathname.slice(1)) || '/';
}

export function getCollarId(uplinkRoutingKey: string): string {
  return uplinkRoutingKey.split('.')[1];
}

export function convertTopicToRoutingKey(topic: string): string {
  return topic.replaceAll('/', '.');
}

export function convertRoutingKeyToTopic(routingKey: string): string {
  return routingKey.replaceAll('.', '/');
}

/** Routes each collar's uplinks to one queue, which has one active consumer. Idempotent. */
export async function declareTopology(channel: Channel): Promise<void> {
  await channel.assertQueue(DEAD_LETTER_QUEUE, { arguments: { 'x-queue-type': 'quorum' } });
  await channel.assertExchange(UPLINK_EXCHANGE, 'x-consistent-hash');
  for (const queue of UPLINK_QUEUES) {
    await channel.assertQueue(queue, {
      arguments: {
        'x-queue-type': 'quorum',
        'x-single-active-consumer': true,
        // By default the 20th redelivery removes a message, and a database outage causes many.
        'x-delivery-limit': -1,
        'x-dead-letter-exchange': '',
        'x-dead-letter-routing-key': DEAD_LETTER_QUEUE,
      },
    });
    // The binding key is the queue's weight on the hash ring.
    await channel.bindQueue(queue, UPLINK_EXCHANGE, '1');
  }
  const bindingKey = convertTopicToRoutingKey(getUplinkTopic('*'));
  await channel.bindExchange(UPLINK_EXCHANGE, MQTT_EXCHANGE, bindingKey);
}
