import { setImmediate } from 'node:timers/promises';

import { type UplinkMessage, uplinkMessageSchema } from '@roamwell/contracts/collarMessages';

import type { ServiceContext } from '../core/context';
import { UnavailableError } from '../db/failures';
import { Partition } from './partition';
import { commitUplinks } from './steps';

/** Totals since the process started. */
export type IngestCounters = {
  /** Acknowledged and dropped: malformed, or refused by the database. */
  invalidMessageCount: number;
  /** Valid, but from an unclaimed collar or an earlier owner, or with an implausible value. */
  discardedRecordCount: number;
  /** Not acknowledged, because their transaction failed or the queue was full. */
  rejectedMessageCount: number;
};

type IngestPipeline = {
  counters: IngestCounters;
  /** Resolves when the message is durable or dropped. Messages of one collar settle in order. */
  handleUplink: (collarId: string, payload: Buffer | string) => Promise<void>;
  /** Commits the accepted messages, and rejects deferred and later ones. */
  close: () => Promise<void>;
};

export function createIngestPipeline(context: ServiceContext): IngestPipeline {
  const { logger, settings } = context;
  const counters = { invalidMessageCount: 0, discardedRecordCount: 0, rejectedMessageCount: 0 };
  const partitions = Array.from({ length: settings.ingestConcurrency }, createPartition);
  let drained: Promise<unknown> | undefined;

  function createPartition(): Partition {
    return new Partition({
      maxBatchSize: settings.ingestBatchSize,
      async commitBatch(uplinks) {
        const { discardedRecordCount, deferredMessages } = await commitUplinks(context, uplinks);
        counters.discardedRecordCount += discardedRecordCount;
        return deferredMessages;
      },
      onDropped({ collarId, message }, error) {
        counters.invalidMessageCount++;
        logger.warn({ err: error, collarId, type: message?.type }, 'Dropped an unstorable uplink');
      },
      onRejected(uplinks, error) {
        counters.rejectedMessageCount += uplinks.length;
        logger.error({ err: error, messageCount: uplinks.length }, 'Rejected uplinks');
      },
    });
  }

  function parseMessage(collarId: string, payload: Buffer | string): UplinkMessage | null {
    try {
      return uplinkMessageSchema.parse(JSON.parse(payload.toString()));
    } catch {
      counters.invalidMessageCount++;
      // The parser's error is not logged: it quotes the payload, which can hold coordinates.
      logger.debug({ collarId }, 'Dropped an invalid uplink');
      return null;
    }
  }

  /** Rejecting at once would close the connection before the PUBACKs of its earlier messages. */
  async function rejectAfterDrain(): Promise<void> {
    await drained;
    await setImmediate();
    throw new UnavailableError('The ingest pipeline is closed');
  }

  return {
    counters,
    handleUplink(collarId, payload) {
      if (drained) return rejectAfterDrain();
      // Collar ids are random uuids, so their first digits are evenly distributed.
      const partition = partitions[parseInt(collarId.slice(0, 4), 16) % partitions.length];
      const message = parseMessage(collarId, payload);
      return partition.enqueueUplink({ collarId, message }, payload.length);
    },
    async close() {
      drained = Promise.all(partitions.map((partition) => partition.close()));
      await drained;
    },
  };
}
