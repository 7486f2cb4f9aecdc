import { randomUUID } from 'node:crypto';

import type { DangerReport } from '@roamwell/domain/tracking';

import type { Transaction } from '../../core/transaction';
import { listStoredEventKeys } from '../../repositories/dangerEvents';
import { type LockedDog, reduceLockedDog } from '../tracking/lockedDogs';

/** Reduces each event that is not stored yet. `saveLockedDogs` stores it. */
export async function reduceDangerReports(
  transaction: Transaction,
  reports: { dog: LockedDog; report: DangerReport }[],
): Promise<void> {
  const storedKeys = await listStoredEventKeys(
    transaction.db,
    reports.map(({ dog, report }) => ({ dogId: dog.dogId, eventId: report.eventId })),
  );
  const knownKeys = new Set(storedKeys.map(({ dogId, eventId }) => dogId + eventId));
  for (const { dog, report } of reports) {
    const key = dog.dogId + report.eventId;
    if (knownKeys.has(key)) continue;
    knownKeys.add(key);
    reduceLockedDog(transaction, dog, { type: 'danger', report, newIncidentId: randomUUID() });
  }
}
