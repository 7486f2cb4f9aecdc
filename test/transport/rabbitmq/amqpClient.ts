import { EventEmitter, once } from 'node:events';

import { convertTopicToRoutingKey, UPLINK_QUEUES } from '@roamwell/api/mqtt/rabbitmq/topology';
import { getUplinkTopic } from '@roamwell/contracts/topics';
import { connect } from 'amqplib';
import { onTestFinished } from 'vitest';

import { createTrackedDog } from '../../support/trackedDog';

export async function openChannel({ amqpUrl, ca }) {
  const connection = await connect(amqpUrl, { ca });
  onTestFinished(() => connection.close());
  return connection.createChannel();
}

/** Returns two dogs whose collars hash to one queue, as a copy of the uplink exchange shows. */
export async function createDogsSharingQueue(server) {
  const channel = await openChannel(server);
  const { exchange } = await channel.assertExchange('probe', 'x-consistent-hash', {
    autoDelete: true,
  });
  const deliveries = new EventEmitter();
  for (const uplinkQueue of UPLINK_QUEUES) {
    const { queue } = await channel.assertQueue('', { exclusive: true });
    await channel.bindQueue(queue, exchange, '1');
    await channel.consume(queue, () => deliveries.emit('delivery', uplinkQueue), { noAck: true });
  }
  const dogsByQueue = new Map();
  for (;;) {
    const trackedDog = await createTrackedDog(server);
    const routingKey = convertTopicToRoutingKey(getUplinkTopic(trackedDog.credentials.id));
    channel.publish(exchange, routingKey, Buffer.alloc(0));
    const [queue] = await once(deliveries, 'delivery');
    if (dogsByQueue.has(queue)) return [dogsByQueue.get(queue), trackedDog];
    dogsByQueue.set(queue, trackedDog);
  }
}
