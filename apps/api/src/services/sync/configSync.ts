import { isDeepStrictEqual } from 'node:util';

import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import {
  applyConfigAck,
  applySessionStart,
  hasLostConfig,
  markConfigLost,
} from '@roamwell/domain/sync';

import type { ServiceContext } from '../../core/context';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import {
  type CollarConfigRow,
  lockCollarConfigs,
  lockDueCollarConfigs,
} from '../../repositories/collarConfigs';
import { allocateConfigVersion, lockSyncAnnouncements } from '../../repositories/configVersions';
import {
  announceBeaconSync,
  announceFenceSync,
  getLowestAcceptedVersions,
  saveAndSendConfigs,
} from './configDelivery';

/** Bounds one sweep, so that a backlog of resends cannot delay the other deadlines. */
const MAX_RESENDS_PER_SWEEP = 200;

type ConfigReport = { collarId: string; message: UplinkOf<'sessionStart' | 'configAck'> };

async function applyConfigReport(
  { db, now }: Transaction,
  collar: CollarConfigRow,
  message: ConfigReport['message'],
): Promise<CollarConfigRow> {
  if (message.type === 'configAck') {
    return { ...collar, configState: applyConfigAck(collar.configState, message) };
  }
  const state = hasLostConfig(collar.configState, message.configVersion)
    ? markConfigLost(collar.configState, await allocateConfigVersion(db), now.getTime())
    : collar.configState;
  return {
    ...collar,
    firmware: message.firmware,
    configState: applySessionStart(state, message.configVersion, now.getTime()),
  };
}

/**
 * Applies `reports` in order. Call it once per transaction, with the collars' dog states locked:
 * those locks keep a version allocated here from overtaking an uncommitted fence change.
 */
export async function applyConfigReports(
  transaction: Transaction,
  reports: ConfigReport[],
): Promise<void> {
  const storedCollars = await lockCollarConfigs(
    transaction.db,
    reports.map(({ collarId }) => collarId),
  );
  const changes: { before: CollarConfigRow; after: CollarConfigRow }[] = [];
  for (const before of storedCollars) {
    let after = before;
    for (const { collarId, message } of reports) {
      if (collarId === before.id) after = await applyConfigReport(transaction, after, message);
    }
    if (!isDeepStrictEqual(before, after)) changes.push({ before, after });
  }
  if (changes.length === 0) return;
  await saveAndSendConfigs(
    transaction,
    changes.map(({ after }) => after),
  );

  const versions = getLowestAcceptedVersions(
    changes.flatMap(({ before, after }) => [before, after]),
  );
  // Without this lock, two collars that acknowledge at once would each announce "1 of 2".
  await lockSyncAnnouncements(transaction.db, [...versions.keys()]);
  for (const [householdId, version] of versions) {
    await announceFenceSync(transaction, householdId, version);
    await announceBeaconSync(transaction, householdId, version);
    announceChange(transaction, householdId, 'dogs');
  }
}

export function resendDueConfigs(context: ServiceContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await saveAndSendConfigs(
      transaction,
      await lockDueCollarConfigs(db, now, MAX_RESENDS_PER_SWEEP),
    );
  });
}
