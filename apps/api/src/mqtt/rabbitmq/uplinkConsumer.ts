import { randomInt } from 'node:crypto';

import type { ConsumeMessage } from 'amqplib';

import type { ServiceContext } from '../../core/context';
import { checkDatabase } from '../../services/readiness';
import type { UplinkHandler } from '../transport';
import { createCollarBacklogs } from './collarBacklogs';
import type { AmqpSession } from './connection';
import { replayDeadLetter } from './deadLetters';
import type { FloodGuard } from './floodGuard';
import { DEAD_LETTER_QUEUE, declareTopology, getCollarId, UPLINK_QUEUES } from './topology';

const MAX_CONSUMER_PRIORITY = 1_000_000;

/** Declares the queues, and consumes them until the session ends. */
export async function consumeUplinks(
  context: ServiceContext,
  session: AmqpSession,
  { admitUplink, handleUplink }: { admitUplink: FloodGuard; handleUplink: UplinkHandler },
): Promise<void> {
  const { channel, signal, resetConnection } = session;
  const enqueueUplink = createCollarBacklogs(context, session, handleUplink);

  async function consumeQueue(
    queue: string,
    priority: number,
    handleMessage: (message: ConsumeMessage) => void,
  ): Promise<void> {
    /** `message` is null when RabbitMQ cancels the consumer, as it does for a deleted queue. */
    function handleDelivery(message: ConsumeMessage | null): void {
      if (!message) resetConnection();
      else if (!signal.aborted) handleMessage(message);
    }
    await channel.consume(queue, handleDelivery, { priority });
  }

  function routeUplink(message: ConsumeMessage): void {
    const collarId = getCollarId(message.fields.routingKey);
    if (admitUplink(collarId, message)) enqueueUplink(collarId, message);
    // Holding the excess would fill the prefetch window, which the queue's collars share.
    else channel.reject(message, false);
  }

  // A replica without a database must not become the active consumer.
  await checkDatabase(context);
  await declareTopology(channel);
  await channel.prefetch(context.settings.ingestBatchSize);
  for (const queue of UPLINK_QUEUES) {
    // The highest priority is the active consumer, so random ones spread the queues over replicas.
    await consumeQueue(queue, randomInt(MAX_CONSUMER_PRIORITY), routeUplink);
  }
  // One at a time, so that all dead letters together take one collar's share of the pipeline.
  await channel.prefetch(1);
  await consumeQueue(DEAD_LETTER_QUEUE, 0, (message) => {
    replayDeadLetter(session, message, handleUplink).catch(resetConnection);
  });
}
