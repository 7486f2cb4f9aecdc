import { setTimeout } from 'node:timers/promises';

import type { ConsumeMessage } from 'amqplib';

import type { UplinkHandler } from '../transport';
import type { AmqpSession } from './connection';
import { getCollarId } from './topology';

/** A failed attempt also costs the other messages of its batch a few transactions. */
const REQUEUE_DELAY_MS = 5000;

/** Ingests `message`, or returns it to the back of the dead-letter queue. */
export async function replayDeadLetter(
  { channel, signal }: AmqpSession,
  message: ConsumeMessage,
  handleUplink: UplinkHandler,
): Promise<void> {
  try {
    const [{ 'routing-keys': routingKeys }] = message.properties.headers!['x-death']!;
    await handleUplink(getCollarId(routingKeys[0]), message.content);
  } catch {
    await setTimeout(REQUEUE_DELAY_MS, undefined, { ref: false });
    if (!signal.aborted) channel.reject(message, true);
    return;
  }
  if (!signal.aborted) channel.ack(message);
}
