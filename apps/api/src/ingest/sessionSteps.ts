import { applyCommandAcks, sendOpenCommands } from '../services/commands/commandDelivery';
import { applyBeaconAcks } from '../services/devices/beacons';
import { applyConfigReports } from '../services/sync/configSync';
import { type Batch, selectUplinks } from './batch';

export async function ingestConfigReports(batch: Batch): Promise<void> {
  const uplinks = selectUplinks(batch, 'sessionStart', 'configAck');
  if (uplinks.length > 0) await applyConfigReports(batch.transaction, uplinks);
}

export async function ingestBeaconAcks(batch: Batch): Promise<void> {
  const acks = selectUplinks(batch, 'beaconAck').flatMap(({ dog, message }) =>
    dog ? { householdId: dog.householdId, message } : [],
  );
  if (acks.length > 0) await applyBeaconAcks(batch.transaction, acks);
}

export async function ingestCommandAcks(batch: Batch): Promise<void> {
  const uplinks = selectUplinks(batch, 'commandAck');
  if (uplinks.length > 0) await applyCommandAcks(batch.transaction, uplinks);
}

export async function resendOpenCommands(batch: Batch): Promise<void> {
  const collarIds = selectUplinks(batch, 'sessionStart').map(({ collarId }) => collarId);
  if (collarIds.length > 0) await sendOpenCommands(batch.transaction, collarIds);
}
