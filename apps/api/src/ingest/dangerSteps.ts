import { isDangerActive } from '@roamwell/domain/danger';
import { buildDogStatus, clampFutureTimestamp } from '@roamwell/domain/tracking';

import { cancelQueuedStatic } from '../services/commands/commandDelivery';
import { reduceDangerReports } from '../services/danger/dangerReports';
import { type Batch, selectUplinks } from './batch';
import { filterRecords } from './telemetrySteps';

export async function ingestDangerReports(batch: Batch): Promise<void> {
  const nowMs = batch.transaction.now.getTime();
  // Other records from the future are discarded, but a wrong clock must not lose an emergency.
  const uplinks = selectUplinks(batch, 'danger').map(({ dog, message }) => ({
    dog,
    message: { ...message, ts: clampFutureTimestamp(message.ts, nowMs) },
  }));
  const reports = filterRecords(batch, uplinks);
  if (reports.length > 0) await reduceDangerReports(batch.transaction, reports);
}

/** Runs before `resendOpenCommands`, so that a cancelled command is not sent again. */
export async function cancelStaticDuringDanger(batch: Batch): Promise<void> {
  const nowMs = batch.transaction.now.getTime();
  const collarIds = selectUplinks(batch, 'danger')
    .filter(({ dog }) => dog && isDangerActive(buildDogStatus(dog.state), nowMs))
    .map(({ collarId }) => collarId);
  if (collarIds.length > 0) await cancelQueuedStatic(batch.transaction, collarIds);
}
