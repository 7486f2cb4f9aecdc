import type { Vertex } from '@roamwell/contracts/fences';
import { MAX_TRACK_GAP_MS, splitTrack, type TrackPoint } from '@roamwell/domain/history';

/** The cost of stroking one line grows faster than its length when it often crosses itself. */
const CHUNK_POINT_COUNT = 500;
/** About 2 m. Dropping shorter steps removes most vertices of a resting dog. */
const MIN_STEP_DEG = 0.00002;
/** The slider's step. */
const TIME_RESOLUTION_MS = 1000;

export function convertToTrack(fixes: { ts: string; lat: number; lng: number }[]): TrackPoint[] {
  return fixes.map(({ ts, lat, lng }) => ({ timeMs: Date.parse(ts), vertex: [lat, lng] }));
}

/** The index of the last item at or before `timeMs`, or -1. `items` are in ascending time order. */
export function findIndexAtTime(items: { timeMs: number }[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (items[middleIndex].timeMs <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** False when `point` is later than `timeMs`, or too old to say where the dog was by then. */
export function isPointCurrent(point: TrackPoint, timeMs: number): boolean {
  return point.timeMs < timeMs + TIME_RESOLUTION_MS && timeMs - point.timeMs <= MAX_TRACK_GAP_MS;
}

function simplifyLine(vertices: Vertex[]): Vertex[] {
  let [anchor] = vertices;
  return vertices.filter((vertex, index) => {
    const isEndpoint = index === 0 || index === vertices.length - 1;
    const stepDeg = Math.hypot(vertex[0] - anchor[0], vertex[1] - anchor[1]);
    if (!isEndpoint && stepDeg < MIN_STEP_DEG) return false;
    anchor = vertex;
    return true;
  });
}

/** Simplified lines that break at gaps. Adjacent chunks share a point, so their lines join. */
export function buildTrackLines(track: TrackPoint[]): Vertex[][] {
  return Array.from({ length: Math.ceil(track.length / CHUNK_POINT_COUNT) }, (_, index) =>
    splitTrack(track.slice(index * CHUNK_POINT_COUNT, (index + 1) * CHUNK_POINT_COUNT + 1)),
  ).flatMap((lines) => lines.map(simplifyLine));
}
