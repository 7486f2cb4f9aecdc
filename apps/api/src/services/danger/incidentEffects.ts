import { type DogEffect, isStorableFix } from '@roamwell/domain/tracking';

import { announceChange, type Transaction } from '../../core/transaction';
import { insertDangerEvents } from '../../repositories/dangerEvents';
import { upsertIncidents } from '../../repositories/incidents';

type EffectOf<Type> = Extract<DogEffect, { type: Type }> & { dogId: string; householdId: string };

/** The last of several changes to one incident wins. */
export async function saveIncidents(
  transaction: Transaction,
  effects: EffectOf<'incident'>[],
): Promise<void> {
  const latestEffects = new Map(effects.map((effect) => [effect.incident.id, effect]));
  const rows = [...latestEffects.values()].map(({ dogId, incident }) => ({
    id: incident.id,
    dogId,
    startedAt: new Date(incident.startedAtMs),
    reportedAt: transaction.now,
    eventId: incident.eventId,
    endsAt: new Date(incident.endsAtMs),
    endedAt: incident.end ? new Date(incident.end.timeMs) : null,
    endReason: incident.end?.reason ?? null,
  }));
  await upsertIncidents(transaction.db, rows);
  for (const householdId of new Set(effects.map((effect) => effect.householdId))) {
    announceChange(transaction, householdId, 'incidents');
  }
}

/** Call after `saveIncidents`, since an event references its incident. */
export function saveDangerEvents(
  { db, now }: Transaction,
  effects: EffectOf<'dangerEvent'>[],
): Promise<void> {
  const rows = effects.map(({ dogId, incidentId, report }) => {
    const { eventId, ts, lat, lng } = report;
    const position = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
    return {
      dogId,
      eventId,
      incidentId,
      ts: new Date(ts),
      speedMps: report.speedMps ?? null,
      // A sensor with no skin contact reads 0.
      heartRateBpm: report.heartRateBpm || null,
      motionStress: report.motionStress ?? false,
      position: position && isStorableFix({ ts, ...position }, now.getTime()) ? position : null,
    };
  });
  return insertDangerEvents(db, rows);
}
