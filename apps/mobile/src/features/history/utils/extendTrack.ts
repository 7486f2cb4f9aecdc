import { getEpochMinute, type MinuteRange } from '@roamwell/domain/health';
import type { TrackPoint } from '@roamwell/domain/history';

/** Appends the `points` that are within `day` and after the track's end. Undefined without any. */
export function extendTrack(
  track: TrackPoint[],
  points: TrackPoint[],
  day: MinuteRange,
): TrackPoint[] | undefined {
  const newPoints: TrackPoint[] = [];
  for (const point of points) {
    const endMs = (newPoints.at(-1) ?? track.at(-1))?.timeMs ?? -Infinity;
    const minute = getEpochMinute(point.timeMs);
    if (point.timeMs > endMs && minute >= day.startMinute && minute < day.endMinute)
      newPoints.push(point);
  }
  return newPoints.length > 0 ? track.concat(newPoints) : undefined;
}
