import type { Vertex } from '@roamwell/contracts/fences';
import type { PositionFix } from '@roamwell/contracts/tracking';
import { isUsableFix } from '@roamwell/domain/zones';

export const TRAIL_DURATION_MS = 15 * 60_000;
/** A line across a longer gap would show a path that the dog may not have taken. */
export const MAX_TRAIL_GAP_MS = 60_000;

export type TrailPoint = { timeMs: number; vertex: Vertex };

/** Returns the points after `startMs`, oldest first and unique by time. */
export function mergeTrailPoints(
  points: TrailPoint[],
  fixes: PositionFix[],
  startMs: number,
): TrailPoint[] {
  const pointsByTime = new Map(points.map((point) => [point.timeMs, point]));
  for (const { ts, lat, lng } of fixes.filter(isUsableFix)) {
    const timeMs = Date.parse(ts);
    pointsByTime.set(timeMs, { timeMs, vertex: [lat, lng] });
  }
  return [...pointsByTime.values()]
    .filter(({ timeMs }) => timeMs > startMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Splits the points after `startMs` into lines of at least two vertices. */
export function splitTrail(points: TrailPoint[], startMs: number): Vertex[][] {
  const segments: Vertex[][] = [];
  let previousTimeMs = -Infinity;
  for (const { timeMs, vertex } of points) {
    if (timeMs <= startMs) continue;
    if (timeMs - previousTimeMs > MAX_TRAIL_GAP_MS) segments.push([]);
    segments[segments.length - 1].push(vertex);
    previousTimeMs = timeMs;
  }
  return segments.filter((segment) => segment.length > 1);
}
