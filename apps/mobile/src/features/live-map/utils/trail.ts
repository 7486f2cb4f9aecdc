import type { PositionFix } from '@roamwell/contracts/tracking';
import type { TrackPoint } from '@roamwell/domain/history';
import { MINUTE_MS } from '@roamwell/domain/time';
import { isUsableFix } from '@roamwell/domain/zones';

export const TRAIL_DURATION_MS = 15 * MINUTE_MS;

/** Returns the points after `startMs`, oldest first and unique by time. */
export function mergeTrailPoints(
  points: TrackPoint[],
  fixes: PositionFix[],
  startMs: number,
): TrackPoint[] {
  const pointsByTime = new Map(points.map((point) => [point.timeMs, point]));
  for (const { ts, lat, lng } of fixes.filter(isUsableFix)) {
    const timeMs = Date.parse(ts);
    pointsByTime.set(timeMs, { timeMs, vertex: [lat, lng] });
  }
  return [...pointsByTime.values()]
    .filter(({ timeMs }) => timeMs > startMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}
