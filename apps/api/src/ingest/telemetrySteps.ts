import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import type { PositionFix } from '@roamwell/contracts/tracking';
import { getEpochMinute } from '@roamwell/domain/health';
import {
  formatTimestamp,
  getFixZone,
  isPlausibleTimestamp,
  isStorableFix,
} from '@roamwell/domain/tracking';

import { storeActivitySamples } from '../services/health/activitySamples';
import { storeFeedbackEvents } from '../services/tracking/feedbackEvents';
import { type ReducedFix, storeFixes } from '../services/tracking/fixes';
import { type LockedDog, reduceLockedDog } from '../services/tracking/lockedDogs';
import { type Batch, deferUplinks, selectUplinks } from './batch';

/** Up to this count, a full `fixBatch` is quick even when each fix tests every edge. */
const MAX_UNSLICED_VERTEX_COUNT = 1000;
/** How long one batch classifies fixes against larger fences before it defers the rest. */
const TIME_SLICE_MS = 30;

function hasLargeFences({ fences }: LockedDog): boolean {
  const vertexCount = fences.reduce((sum, { prepared }) => sum + prepared.vertexCount, 0);
  return vertexCount > MAX_UNSLICED_VERTEX_COUNT;
}

/** Tells whether a record made at `tsMs` belongs to the collar's current dog. */
export function isOwnedRecord(dog: LockedDog | undefined, tsMs: number): dog is LockedDog {
  return dog !== undefined && tsMs >= dog.dataValidFromMs;
}

/** Keeps the timestamped records that can be stored, and counts the others. */
function filterRecords<Message extends { ts: string }>(
  batch: Batch,
  uplinks: { dog: LockedDog | undefined; message: Message }[],
): { dog: LockedDog; message: Message }[] {
  const nowMs = batch.transaction.now.getTime();
  const records = uplinks.flatMap(({ dog, message }) => {
    const tsMs = Date.parse(message.ts);
    return isOwnedRecord(dog, tsMs) && isPlausibleTimestamp(tsMs, nowMs) ? [{ dog, message }] : [];
  });
  batch.discardedRecordCount += uplinks.length - records.length;
  return records;
}

function buildPositionFix(collarId: string, reportedFix: ReportedFix, tsMs: number): PositionFix {
  const { lat, lng, accuracyM, speedMps } = reportedFix;
  return { id: tsMs, collarId, ts: formatTimestamp(tsMs), lat, lng, accuracyM, speedMps };
}

export function recordContact({ transaction, dogs }: Batch): void {
  for (const dog of dogs) reduceLockedDog(transaction, dog, { type: 'contact' });
}

export async function ingestFixes(batch: Batch): Promise<void> {
  const { transaction } = batch;
  const fixes: ReducedFix[] = [];
  const sliceEndMs = performance.now() + TIME_SLICE_MS;
  for (const { index, collarId, dog, message } of selectUplinks(batch, 'fix', 'fixBatch')) {
    if (batch.deferredMessages.has(index)) continue;
    const isSliced = dog !== undefined && hasLargeFences(dog);
    const reportedFixes = message.type === 'fix' ? [message] : message.fixes;
    for (const [fixIndex, reportedFix] of reportedFixes.entries()) {
      // A dog's first fix in a batch is never deferred, so every dog makes progress.
      if (isSliced && performance.now() > sliceEndMs && fixes.some((fix) => fix.dog === dog)) {
        deferUplinks(batch, collarId, index);
        batch.deferredMessages.set(index, {
          type: 'fixBatch',
          fixes: reportedFixes.slice(fixIndex),
        });
        break;
      }
      const tsMs = Date.parse(reportedFix.ts);
      if (!isOwnedRecord(dog, tsMs) || !isStorableFix(reportedFix, transaction.now.getTime())) {
        batch.discardedRecordCount++;
        continue;
      }
      const fix = buildPositionFix(collarId, reportedFix, tsMs);
      const { activityState } = reportedFix;
      const previousState = dog.state;
      reduceLockedDog(transaction, dog, { type: 'fix', fix: { activityState, ...fix } });
      fixes.push({ dog, fix, zone: getFixZone(previousState, dog.state, tsMs) });
    }
  }
  await storeFixes(transaction, fixes);
}

export function ingestCollarStatuses(batch: Batch): void {
  for (const { dog, message } of filterRecords(batch, selectUplinks(batch, 'collarStatus'))) {
    reduceLockedDog(batch.transaction, dog, { type: 'collarStatus', status: message });
  }
}

export function ingestFeedback(batch: Batch): Promise<void> {
  const events = filterRecords(batch, selectUplinks(batch, 'feedback'));
  return storeFeedbackEvents(batch.transaction, events);
}

export function ingestActivitySamples(batch: Batch): Promise<void> {
  const uplinks = selectUplinks(batch, 'activitySamples').flatMap(({ dog, message }) =>
    message.samples.map(({ minuteTs, state, steps }) => ({
      dog,
      message: { ts: minuteTs, state, steps },
    })),
  );
  const samples = filterRecords(batch, uplinks).map(({ dog, message: { ts, state, steps } }) => ({
    dog,
    minute: getEpochMinute(Date.parse(ts)),
    state,
    steps,
  }));
  return storeActivitySamples(batch.transaction, samples);
}
