import { randomUUID } from 'node:crypto';

import type { UplinkOf } from '@roamwell/contracts/collarMessages';

import type { Transaction } from '../../core/transaction';
import { listStoredEventKeys } from '../../repositories/dangerEvents';
import { type LockedDog, reduceLockedDog } from '../tracking/lockedDogs';

/** Reduces each event that is not stored yet. `saveLockedDogs` stores it. */
export async function reduceDangerReports(
  transaction: Transaction,
  reports: { dog: LockedDog; message: UplinkOf<'danger'> }[],
): Promise<void> {
  const storedKeys = await listStoredEventKeys(
    transaction.db,
    reports.map(({ dog, message }) => ({ dogId: dog.dogId, eventId: message.eventId })),
  );
  const knownKeys = new Set(storedKeys.map(({ dogId, eventId }) => dogId + eventId));
  for (const { dog, message: report } of reports) {
    const key = dog.dogId + report.eventId;
    if (knownKeys.has(key)) continue;
    knownKeys.add(key);
    reduceLockedDog(transaction, dog, { type: 'danger', report, newIncidentId: randomUUID() });
  }
}
