import type {
  Incident,
  IncidentCluster,
  IncidentPageQuery,
  IncidentReplay,
} from '@roamwell/contracts/incidents';
import {
  buildTimeline,
  CLUSTER_PERIOD_MS,
  findIncidentClusters,
  FOLLOW_UP_DURATION_MS,
  isIncidentOpen,
  selectIncidentTrack,
} from '@roamwell/domain/danger';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { getNextCursor } from '../../core/pagination';
import { listDangerEvents } from '../../repositories/dangerEvents';
import { listResponders } from '../../repositories/incidentActions';
import { listIncidentFixes, listTimelineRecords } from '../../repositories/incidentHistory';
import { type IncidentRow, listIncidentRows } from '../../repositories/incidents';
import { requireDogAccess } from '../access';
import { addSummaries } from './incidentSummaries';

/** Clustering is quadratic in this count. */
const MAX_CLUSTERED_INCIDENT_COUNT = 100;

async function buildIncidents(context: ServiceContext, rows: IncidentRow[]): Promise<Incident[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const [events, responders] = await Promise.all([
    listDangerEvents(context.db, ids),
    listResponders(context.db, ids),
  ]);
  const incidents = rows.map((row) => {
    const isInIncident = (record: { incidentId: string | null }): boolean =>
      record.incidentId === row.id;
    return {
      ...row,
      startedAt: row.startedAt.toISOString(),
      reportedAt: row.reportedAt.toISOString(),
      endsAt: row.endsAt.toISOString(),
      endedAt: row.endedAt?.toISOString() ?? null,
      events: events
        .filter(isInIncident)
        .map(({ dogId, incidentId, ts, ...event }) => ({ ...event, ts: ts.toISOString() })),
      responders: responders
        .filter(isInIncident)
        .map(({ userId, displayName, ts }) => ({ userId, displayName, ts: ts.toISOString() })),
    };
  });
  return addSummaries(context, incidents);
}

/** The access check for one incident: every user of its household may read it and respond. */
export async function requireIncidentAccess(
  { db }: ServiceContext,
  { userId }: Actor,
  id: string,
): Promise<IncidentRow> {
  const [row] = await listIncidentRows(db, { userId, id });
  if (!row) throw new NotFoundError('incident');
  return row;
}

export async function getIncident(
  context: ServiceContext,
  actor: Actor,
  id: string,
): Promise<Incident> {
  const row = await requireIncidentAccess(context, actor, id);
  const [incident] = await buildIncidents(context, [row]);
  return incident;
}

export async function getIncidentReplay(
  context: ServiceContext,
  actor: Actor,
  id: string,
): Promise<IncidentReplay> {
  const incident = await getIncident(context, actor, id);
  const track = selectIncidentTrack(incident, await listIncidentFixes(context.db, [id]));
  return {
    track,
    timeline: buildTimeline(incident, track, await listTimelineRecords(context.db, id)),
  };
}

export async function listOpenIncidents(
  context: ServiceContext,
  { userId }: Actor,
): Promise<{ items: Incident[] }> {
  const nowMs = context.clock.getNow().getTime();
  const endedAfter = new Date(nowMs - FOLLOW_UP_DURATION_MS);
  const rows = await listIncidentRows(context.db, { userId, endedAfter });
  const incidents = await buildIncidents(context, rows);
  return { items: incidents.filter((incident) => isIncidentOpen(incident, nowMs)) };
}

export async function listDogIncidents(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { cursor, limit }: IncidentPageQuery,
): Promise<{ items: Incident[]; nextCursor: string | null }> {
  await requireDogAccess(context, actor, dogId, 'member');
  const filter = { userId: actor.userId, dogId, beforeId: cursor, limit: limit + 1 };
  const rows = await listIncidentRows(context.db, filter);
  return {
    items: await buildIncidents(context, rows.slice(0, limit)),
    nextCursor: getNextCursor(rows, limit, ({ id }) => id),
  };
}

export async function listIncidentClusters(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<{ items: IncidentCluster[] }> {
  await requireDogAccess(context, actor, dogId, 'member');
  const nowMs = context.clock.getNow().getTime();
  const rows = await listIncidentRows(context.db, {
    userId: actor.userId,
    dogId,
    endedAfter: new Date(nowMs - CLUSTER_PERIOD_MS),
    limit: MAX_CLUSTERED_INCIDENT_COUNT,
  });
  const incidents = rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() }));
  return { items: findIncidentClusters(incidents, nowMs) };
}
