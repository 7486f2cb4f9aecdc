import type { Incident, IncidentCluster } from '@roamwell/contracts/incidents';

import { alignLongitude, computeDistanceM, type Position } from '../geometry';
import { computeMean } from '../math';
import { DAY_MS } from '../time';

export const CLUSTER_PERIOD_MS = 90 * DAY_MS;
/** A dog covers about this distance between the start of a sprint and its detection, GPS error included. */
const CLUSTER_RADIUS_M = 30;
const MIN_CLUSTER_SIZE = 2;

type ClusterInput = Pick<Incident, 'id' | 'startedAt' | 'position' | 'cause'>;
type Member = ClusterInput & { position: Position };

/** `members` are newest first. */
function buildCluster(members: Member[]): IncidentCluster {
  const positions = members.map(({ position }) => position);
  const meanLng = computeMean(positions.map(({ lng }) => alignLongitude(lng, positions[0].lng)));
  const center = {
    lat: computeMean(positions.map(({ lat }) => lat)),
    lng: alignLongitude(meanLng, 0),
  };
  const causes = members.map(({ cause }) => cause);
  const majorityCause = causes.find(
    (cause) => causes.filter((other) => other === cause).length > causes.length / 2,
  );
  return {
    center,
    radiusM: Math.ceil(Math.max(...positions.map((point) => computeDistanceM(center, point)))),
    incidentIds: members.map(({ id }) => id),
    lastStartedAt: members[0].startedAt,
    cause: majorityCause ?? null,
  };
}

/**
 * Repeatedly takes the incident with the most neighbors, so that a row of incidents along a fence
 * does not chain into one cluster. Returns the largest cluster first.
 */
export function findIncidentClusters(incidents: ClusterInput[], nowMs: number): IncidentCluster[] {
  const members = incidents
    .filter((incident): incident is Member => incident.position !== null)
    .filter(({ cause }) => cause !== 'falseAlarm')
    .filter(({ startedAt }) => nowMs - Date.parse(startedAt) <= CLUSTER_PERIOD_MS)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  let neighborhoods = members.map(({ position }) =>
    members.filter((other) => computeDistanceM(position, other.position) <= CLUSTER_RADIUS_M),
  );
  const clusters: IncidentCluster[] = [];
  for (;;) {
    const largest = neighborhoods.reduce((a, b) => (b.length > a.length ? b : a), []);
    if (largest.length < MIN_CLUSTER_SIZE) return clusters;
    clusters.push(buildCluster(largest));
    neighborhoods = neighborhoods.map((neighbors) =>
      neighbors.filter((member) => !largest.includes(member)),
    );
  }
}
