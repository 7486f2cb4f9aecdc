import type { PositionFix } from '@roamwell/contracts/tracking';
import type { TrackPoint } from '@roamwell/domain/history';
import { MINUTE_MS } from '@roamwell/domain/time';
import { isUsableFix } from '@roamwell/domain/zones';

import { convertToTrack } from '@/src/features/history/utils/playbackTrack';

export const TRAIL_DURATION_MS = 15 * MINUTE_MS;

/** Returns the points after `startMs`, oldest first and unique by time. */
export function mergeTrailPoints(
  points: TrackPoint[],
  fixes: PositionFix[],
  startMs: number,
): TrackPoint[] {
  const allPoints = [...points, ...convertToTrack(fixes.filter(isUsableFix))];
  const pointsByTime = new Map(allPoints.map((point) => [point.timeMs, point]));
  return [...pointsByTime.values()]
    .filter(({ timeMs }) => timeMs > startMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}
