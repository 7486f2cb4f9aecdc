import type { ServiceContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { lockDogs, saveLockedDogs } from '../services/lockedDogs';
import type { Batch, Uplink } from './batch';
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

/** Runs every step in one transaction. Returns the number of discarded records. */
export function commitUplinks(context: ServiceContext, uplinks: Uplink[]): Promise<number> {
  return runTransaction(context, async (transaction) => {
    const collarIds = new Set(uplinks.map(({ collarId }) => collarId));
    const lockedDogs = await lockDogs(transaction, { collarIds: [...collarIds] });
    // A collar can be released or replaced during the lock wait.
    const dogs = lockedDogs.filter(({ collarId }) => collarId !== null && collarIds.has(collarId));
    const dogsByCollar = new Map(dogs.map((dog) => [dog.collarId, dog]));
    const batch: Batch = {
      transaction,
      dogs,
      uplinks: uplinks.map(({ collarId, message }) => ({
        collarId,
        message,
        dog: dogsByCollar.get(collarId),
      })),
      discardedRecordCount: 0,
    };
    for (const runStep of STEPS) await runStep(batch);
    return batch.discardedRecordCount;
  });
}
