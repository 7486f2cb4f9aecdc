import { isDangerActive } from '@roamwell/domain/danger';
import { buildDogStatus, resolveDangerTime } from '@roamwell/domain/tracking';

import { cancelQueuedStatic } from '../services/commands/commandDelivery';
import { reduceDangerReports } from '../services/danger/dangerReports';
import { type Batch, selectUplinks } from './batch';
import { isOwnedRecord } from './telemetrySteps';

export async function ingestDangerReports(batch: Batch): Promise<void> {
  const nowMs = batch.transaction.now.getTime();
  const uplinks = selectUplinks(batch, 'danger');
  // Unlike other records, an event is never too old: it then alerts as past.
  const reports = uplinks.flatMap(({ dog, message }) => {
    const report = resolveDangerTime(message, nowMs);
    return isOwnedRecord(dog, Date.parse(report.ts)) ? { dog, report } : [];
  });
  batch.discardedRecordCount += uplinks.length - reports.length;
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
