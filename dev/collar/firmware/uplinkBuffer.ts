import {
  MAX_FIX_BATCH_SIZE,
  type UplinkMessage,
  type UplinkOf,
} from '@roamwell/contracts/collarMessages';
import { MAX_SAMPLE_BATCH_SIZE } from '@roamwell/contracts/healthActivity';

/** More than a day of fixes at the fastest rate. Past it, a type's oldest are dropped. */
const MAX_QUEUE_LENGTH = 100_000;

/** Message types in transmission order. Each type is first in, first out. */
const TYPES_BY_PRIORITY = [
  'danger',
  'configAck',
  'commandAck',
  'beaconAck',
  'fix',
  'feedback',
  'collarStatus',
  'activitySamples',
] as const;

type BufferedType = (typeof TYPES_BY_PRIORITY)[number];
export type BufferedMessage = UplinkOf<BufferedType>;

/** `message` stays buffered until `confirmDelivery` is called for its PUBACK. */
export type PendingUplink = { message: UplinkMessage; confirmDelivery: () => void };

type UplinkBuffer = {
  addMessage: (message: BufferedMessage) => void;
  getNextUplink: () => PendingUplink | null;
  getMessageCount: () => number;
  clearMessages: (types?: readonly BufferedType[]) => void;
};

export function createUplinkBuffer(): UplinkBuffer {
  const queues = Object.fromEntries(TYPES_BY_PRIORITY.map((type) => [type, new Set()])) as Record<
    BufferedType,
    Set<BufferedMessage>
  >;

  function getFixBatch(): PendingUplink {
    const messages = [...queues.fix].slice(0, MAX_FIX_BATCH_SIZE) as UplinkOf<'fix'>[];
    return {
      message: { type: 'fixBatch', fixes: messages.map(({ type, ...fix }) => fix) },
      confirmDelivery: () => messages.forEach((message) => queues.fix.delete(message)),
    };
  }

  /** Each buffered message holds one sample. */
  function getSampleBatch(): PendingUplink {
    const queue = queues.activitySamples as Set<UplinkOf<'activitySamples'>>;
    const messages = [...queue].slice(0, MAX_SAMPLE_BATCH_SIZE);
    return {
      message: { type: 'activitySamples', samples: messages.flatMap(({ samples }) => samples) },
      confirmDelivery: () => messages.forEach((message) => queue.delete(message)),
    };
  }

  return {
    addMessage(message) {
      const queue = queues[message.type];
      // A status describes the present, so a newer one replaces it.
      if (message.type === 'collarStatus') queue.clear();
      queue.add(message);
      if (queue.size > MAX_QUEUE_LENGTH) {
        const [oldestMessage] = queue;
        queue.delete(oldestMessage);
      }
    },
    getNextUplink() {
      const queue = Object.values(queues).find(({ size }) => size > 0);
      if (!queue) return null;
      if (queue === queues.fix && queue.size > 1) return getFixBatch();
      if (queue === queues.activitySamples) return getSampleBatch();
      const [message] = queue;
      return { message, confirmDelivery: () => void queue.delete(message) };
    },
    getMessageCount: () => Object.values(queues).reduce((count, { size }) => count + size, 0),
    clearMessages: (types = TYPES_BY_PRIORITY) => types.forEach((type) => queues[type].clear()),
  };
}
