import type { ServiceContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { lockCollarDogs, saveLockedDogs } from '../services/tracking/lockedDogs';
import { type Batch, deferUplinks, type Uplink } from './batch';
import { cancelStaticDuringDanger, ingestDangerReports } from './dangerSteps';
import {
  ingestBeaconAcks,
  ingestCommandAcks,
  ingestConfigReports,
  resendOpenCommands,
} from './sessionSteps';
import {
  ingestActivitySamples,
  ingestCollarStatuses,
  ingestFeedback,
  ingestFixes,
  recordContact,
} from './telemetrySteps';

/** A step that reduces dog state goes before `saveDogs`. A step with no input runs no statement. */
const STEPS: ((batch: Batch) => void | Promise<void>)[] = [
  recordContact,
  ingestDangerReports,
  ingestFixes,
  ingestCollarStatuses,
  ingestFeedback,
  saveDogs,
  ingestActivitySamples,
  ingestConfigReports,
  ingestBeaconAcks,
  ingestCommandAcks,
  cancelStaticDuringDanger,
  resendOpenCommands,
];

function saveDogs({ transaction, dogs }: Batch): Promise<void> {
  return saveLockedDogs(transaction, dogs);
}

/** Runs every step in one transaction. The uplinks of a dog that is locked elsewhere are deferred. */
export function commitUplinks(
  context: ServiceContext,
  uplinks: Uplink[],
): Promise<Pick<Batch, 'discardedRecordCount' | 'deferredMessages'>> {
  return runTransaction(context, async (transaction) => {
    const collarIds = new Set(uplinks.map(({ collarId }) => collarId));
    const { dogsByCollar, busyCollarIds } = await lockCollarDogs(transaction, collarIds);
    const batch: Batch = {
      transaction,
      dogs: [...dogsByCollar.values()],
      uplinks: uplinks.map(({ collarId, message }, index) => ({
        index,
        collarId,
        message,
        dog: dogsByCollar.get(collarId),
      })),
      discardedRecordCount: 0,
      deferredMessages: new Map(),
    };
    for (const collarId of busyCollarIds) deferUplinks(batch, collarId);
    for (const runStep of STEPS) await runStep(batch);
    return batch;
  });
}
