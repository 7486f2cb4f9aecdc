import { setTimeout } from 'node:timers/promises';

import { classifyFailure } from '../db/failures';
import type { Uplink } from './batch';

type QueuedUplink = Uplink & {
  byteLength: number;
  resolve: () => void;
  reject: (error: unknown) => void;
};

type PartitionOptions = {
  maxBatchSize: number;
  commitBatch: (uplinks: Uplink[]) => Promise<void>;
  /** The uplink is acknowledged without being stored. */
  onDropped: (uplink: Uplink, error: unknown) => void;
  /** The uplinks are not acknowledged, so their collars send them again. */
  onRejected: (uplinks: Uplink[], error: unknown) => void;
};

/** How long an idle partition waits for more messages. A busy one does not wait. */
const BATCH_DELAY_MS = 2;
/** Bounds the event loop time of a batch of `fixBatch` messages. */
const MAX_BATCH_BYTES = 512 * 1024;

/** A FIFO queue that commits one batch at a time. All messages of a collar use one partition. */
export class Partition {
  private queue: QueuedUplink[] = [];
  private processing: Promise<void> | undefined;

  constructor(private readonly options: PartitionOptions) {}

  /** Resolves once the uplink is committed or dropped. */
  enqueueUplink({ collarId, message }: Uplink, byteLength: number): Promise<void> {
    return new Promise((resolve, reject) => {
      this.queue.push({ collarId, message, byteLength, resolve, reject });
      this.processing ??= this.processQueue();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.processing;
  }

  private async processQueue(): Promise<void> {
    await setTimeout(BATCH_DELAY_MS);
    const { maxBatchSize, commitBatch } = this.options;
    let batchSize = maxBatchSize;
    while (this.queue.length > 0) {
      const batch = this.takeBatch(batchSize);
      try {
        await commitBatch(batch);
        for (const uplink of batch) uplink.resolve();
        batchSize = Math.min(batchSize * 2, maxBatchSize);
      } catch (error) {
        if (batch.length > 1 && classifyFailure(error) !== 'unavailable') {
          // Halving the batch isolates the message that fails, and keeps the order.
          this.queue.unshift(...batch);
          batchSize = Math.ceil(batch.length / 2);
        } else {
          this.settleFailedBatch(batch, error);
        }
      }
    }
    this.processing = undefined;
  }

  private takeBatch(batchSize: number): QueuedUplink[] {
    const maxUplinkCount = Math.min(batchSize, this.queue.length);
    let uplinkCount = 0;
    let byteCount = 0;
    while (uplinkCount < maxUplinkCount && byteCount < MAX_BATCH_BYTES) {
      byteCount += this.queue[uplinkCount++].byteLength;
    }
    return this.queue.splice(0, uplinkCount);
  }

  private settleFailedBatch(batch: QueuedUplink[], error: unknown): void {
    if (classifyFailure(error) === 'invalidData') {
      this.options.onDropped(batch[0], error);
      batch[0].resolve();
      return;
    }
    // A later message of these collars must not commit ahead of the redelivery.
    const collarIds = new Set(batch.map(({ collarId }) => collarId));
    const uplinks = [...batch, ...this.queue.filter(({ collarId }) => collarIds.has(collarId))];
    this.queue = this.queue.filter(({ collarId }) => !collarIds.has(collarId));
    this.options.onRejected(uplinks, error);
    for (const uplink of uplinks) uplink.reject(error);
  }
}
