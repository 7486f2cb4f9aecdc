import type { Vertex } from '@roamwell/contracts/fences';

import { MAX_TRAIL_GAP_MS, splitTrail, type TrailPoint } from '@/src/features/live-map/utils/trail';

/** Playback redraws only the chunk that holds the current time, however long the track is. */
export const CHUNK_POINT_COUNT = 500;
/** About 2 m. Dropping shorter steps removes most vertices of a resting dog. */
const MIN_STEP_DEG = 0.00002;
/** The slider's step. */
const TIME_RESOLUTION_MS = 1000;

export function convertToTrack(fixes: { ts: string; lat: number; lng: number }[]): TrailPoint[] {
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
export function isPointCurrent(point: TrailPoint, timeMs: number): boolean {
  return point.timeMs < timeMs + TIME_RESOLUTION_MS && timeMs - point.timeMs <= MAX_TRAIL_GAP_MS;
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

/** One chunk's lines up to `maxPointIndex`. Adjacent chunks share a point, so their lines join. */
export function buildChunkLines(
  track: TrailPoint[],
  chunkIndex: number,
  maxPointIndex = Infinity,
): Vertex[][] {
  const startIndex = chunkIndex * CHUNK_POINT_COUNT;
  const endIndex = Math.min(maxPointIndex, startIndex + CHUNK_POINT_COUNT);
  return splitTrail(track.slice(startIndex, endIndex + 1), -Infinity).map(simplifyLine);
}
