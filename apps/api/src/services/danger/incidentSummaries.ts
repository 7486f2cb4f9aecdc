import type { Incident, IncidentSummary } from '@roamwell/contracts/incidents';
import { selectIncidentTrack, summarizeIncident } from '@roamwell/domain/danger';

import type { ServiceContext } from '../../core/context';
import type { SummaryCache } from '../../db/tables/incidents';
import { listIncidentFixes } from '../../repositories/incidentHistory';
import { getTrackKeys, updateSummaryCaches } from '../../repositories/incidentSummaries';

type StoredIncident = Omit<Incident, keyof IncidentSummary> & { summaryCache: SummaryCache | null };

/**
 * Adds each incident's summary. That of an ended incident is stored with a key of its inputs, so its
 * track is read again only after a late fix or event.
 */
export async function addSummaries(
  { db, clock }: ServiceContext,
  incidents: StoredIncident[],
): Promise<Incident[]> {
  const nowMs = clock.getNow().getTime();
  // Read before the fixes, so that a summary is never older than its key.
  const trackKeys = await getTrackKeys(
    db,
    incidents.map(({ id }) => id),
  );
  const getInputKey = ({ id, startedAt, endedAt, events }: StoredIncident): string =>
    [startedAt, endedAt, events.length, trackKeys.get(id)].join();
  const staleIds = incidents
    .filter((incident) => incident.summaryCache?.inputKey !== getInputKey(incident))
    .map(({ id }) => id);
  const fixes = await listIncidentFixes(db, staleIds);

  const updates: { id: string; cache: SummaryCache }[] = [];
  const results = incidents.map((incident) => {
    const { id, summaryCache, ...fields } = incident;
    const inputKey = getInputKey(incident);
    if (summaryCache?.inputKey === inputKey) return { id, ...fields, ...summaryCache.summary };
    const incidentFixes = fixes.filter(({ incidentId }) => incidentId === id);
    const summary = summarizeIncident(fields, selectIncidentTrack(fields, incidentFixes), nowMs);
    if (fields.endedAt) updates.push({ id, cache: { inputKey, summary } });
    return { id, ...fields, ...summary };
  });
  await updateSummaryCaches(db, updates);
  return results;
}
