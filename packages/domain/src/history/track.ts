import type { Vertex } from '@roamwell/contracts/fences';

/** A line across a longer gap would show a path that the dog may not have taken. */
export const MAX_TRACK_GAP_MS = 60_000;

export type TrackPoint = { timeMs: number; vertex: Vertex };

/** Splits the points after `startMs` at each gap, into lines of at least two vertices. */
export function splitTrack(track: TrackPoint[], startMs = -Infinity): Vertex[][] {
  const segments: Vertex[][] = [];
  let previousTimeMs = -Infinity;
  for (const { timeMs, vertex } of track) {
    if (timeMs <= startMs) continue;
    if (timeMs - previousTimeMs > MAX_TRACK_GAP_MS) segments.push([]);
    segments[segments.length - 1].push(vertex);
    previousTimeMs = timeMs;
  }
  return segments.filter((segment) => segment.length > 1);
}
