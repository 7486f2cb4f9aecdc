import { setTimeout } from 'node:timers/promises';

import { classifyFailure, UnavailableError } from '../db/failures';
import type { DeferredMessages, Uplink } from './batch';

type QueuedUplink = Uplink & {
  byteLength: number;
  resolve: () => void;
  reject: (error: unknown) => void;
};

type PartitionOptions = {
  maxBatchSize: number;
  commitBatch: (uplinks: Uplink[]) => Promise<DeferredMessages>;
  /** The uplink is acknowledged without being stored. */
  onDropped: (uplink: Uplink, error: unknown) => void;
  /** The uplinks are not acknowledged, so their collars send them again. */
  onRejected: (uplinks: Uplink[], error: unknown) => void;
};

/** How long an idle partition waits for more messages. */
const BATCH_DELAY_MS = 2;
/**
 * The pause between a commit and a batch whose cost would be mostly fixed. Without it, such batches
 * fill every turn of the event loop, and Node accepts only one connection a turn.
 */
const SMALL_BATCH_DELAY_MS = 10;
const SMALL_BATCH_BYTES = 16 * 1024;
/** Bounds the event loop time of a batch of `fixBatch` messages. */
const MAX_BATCH_BYTES = 512 * 1024;
/** Bounds memory while the database is slower than the collars. */
const MAX_QUEUED_BYTES = 64 * 1024 * 1024;
const DEFERRAL_DELAY_MS = 20;

/** A FIFO queue that commits one batch at a time. All messages of a collar use one partition. */
export class Partition {
  private queue: QueuedUplink[] = [];
  /** Holds every uncommitted message of these collars until `retryAtMs`. */
  private readonly deferredByCollar = new Map<string, QueuedUplink[]>();
  private retryAtMs = 0;
  private queuedBytes = 0;
  private isClosing = false;
  private processing: Promise<void> | undefined;

  constructor(private readonly options: PartitionOptions) {}

  /** Resolves once the uplink is committed or dropped. */
  enqueueUplink({ collarId, message }: Uplink, byteLength: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const uplink = { collarId, message, byteLength, resolve, reject };
      // The uplink's own size is not counted, or a smaller one could overtake it.
      if (this.queuedBytes >= MAX_QUEUED_BYTES) {
        const error = new UnavailableError(`The ingest queue holds ${this.queuedBytes} bytes`);
        this.options.onRejected([uplink], error);
        return reject(error);
      }
      this.queuedBytes += byteLength;
      this.appendUplink(uplink);
      this.processing ??= this.processQueue();
    });
  }

  /** Resolves when the queue is empty. An uplink that would be deferred is rejected instead. */
  async close(): Promise<void> {
    this.isClosing = true;
    await this.processing;
  }

  private appendUplink(uplink: QueuedUplink): void {
    (this.deferredByCollar.get(uplink.collarId) ?? this.queue).push(uplink);
  }

  private async processQueue(): Promise<void> {
    await setTimeout(BATCH_DELAY_MS);
    const { maxBatchSize, commitBatch } = this.options;
    let batchSize = maxBatchSize;
    while (this.queue.length > 0 || this.deferredByCollar.size > 0) {
      if (this.deferredByCollar.size > 0 && performance.now() >= this.retryAtMs) {
        this.queue = this.queue.concat(...this.deferredByCollar.values());
        this.deferredByCollar.clear();
      }
      if (this.queue.length === 0) {
        await setTimeout(BATCH_DELAY_MS);
        continue;
      }
      const batch = this.takeBatch(batchSize);
      try {
        this.settleCommittedBatch(batch, await commitBatch(batch));
        batchSize = Math.min(batchSize * 2, maxBatchSize);
        if (this.isNextBatchSmall(batchSize)) await setTimeout(SMALL_BATCH_DELAY_MS);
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

  private isNextBatchSmall(batchSize: number): boolean {
    const uplinkCount = this.queue.length;
    return uplinkCount > 0 && uplinkCount < batchSize && this.queuedBytes < SMALL_BATCH_BYTES;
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

  private settleCommittedBatch(batch: QueuedUplink[], deferredMessages: DeferredMessages): void {
    const deferredUplinks: QueuedUplink[] = [];
    batch.forEach((uplink, index) => {
      const message = deferredMessages.get(index);
      if (message === undefined) this.resolveUplink(uplink);
      else deferredUplinks.push({ ...uplink, message });
    });
    if (deferredUplinks.length === 0) return;
    if (this.isClosing) {
      this.rejectUplinks(deferredUplinks, new UnavailableError('The ingest partition is closing'));
      return;
    }
    if (this.deferredByCollar.size === 0) this.retryAtMs = performance.now() + DEFERRAL_DELAY_MS;
    for (const { collarId } of deferredUplinks) this.deferredByCollar.set(collarId, []);
    for (const uplink of [...deferredUplinks, ...this.queue.splice(0)]) this.appendUplink(uplink);
  }

  private settleFailedBatch(batch: QueuedUplink[], error: unknown): void {
    if (classifyFailure(error) === 'invalidData') {
      this.options.onDropped(batch[0], error);
      this.resolveUplink(batch[0]);
    } else {
      this.rejectUplinks(batch, error);
    }
  }

  private resolveUplink(uplink: QueuedUplink): void {
    this.queuedBytes -= uplink.byteLength;
    uplink.resolve();
  }

  private rejectUplinks(failedUplinks: QueuedUplink[], error: unknown): void {
    // A later message of these collars must not commit ahead of the redelivery.
    const collarIds = new Set(failedUplinks.map(({ collarId }) => collarId));
    const uplinks = [
      ...failedUplinks,
      ...this.queue.filter(({ collarId }) => collarIds.has(collarId)),
    ];
    this.queue = this.queue.filter(({ collarId }) => !collarIds.has(collarId));
    this.options.onRejected(uplinks, error);
    for (const uplink of uplinks) {
      this.queuedBytes -= uplink.byteLength;
      uplink.reject(error);
    }
  }
}
