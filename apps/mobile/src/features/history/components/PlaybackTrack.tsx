import type { TrackPoint } from '@roamwell/domain/history';
import { MINUTE_MS } from '@roamwell/domain/time';
import { type ReactElement, useMemo } from 'react';

import { MapShapes } from '@/src/components/map/MapShapes';
import type { MapPolyline } from '@/src/components/map/MapView.types';
import { lightColors } from '@/src/theme';

import { buildTrackLines, findIndexAtTime } from '../utils/playbackTrack';

/** Covers a typical incident. A whole day in bold would hide the map and the heat cells. */
const HIGHLIGHT_DURATION_MS = 20 * MINUTE_MS;
const HIGHLIGHT_STROKE = { strokeWidth: 4, strokeOpacity: 1 };
const BACKGROUND_STROKE = { strokeWidth: 1.5, strokeOpacity: 0.45 };

function createPolylines(track: TrackPoint[], stroke: typeof HIGHLIGHT_STROKE): MapPolyline[] {
  return buildTrackLines(track).map((vertices, index) => ({
    id: String(index),
    vertices,
    color: lightColors.accent,
    ...stroke,
  }));
}

type Props = { track: TrackPoint[]; pointIndex: number };

/** A `MapView` child: the whole track as a thin line, bold for the minutes up to `pointIndex`. */
export function PlaybackTrack({ track, pointIndex }: Props): ReactElement {
  const backgroundLines = useMemo(() => createPolylines(track, BACKGROUND_STROKE), [track]);
  const highlightedLines = useMemo(() => {
    const startIndex = findIndexAtTime(track, track[pointIndex].timeMs - HIGHLIGHT_DURATION_MS) + 1;
    return createPolylines(track.slice(startIndex, pointIndex + 1), HIGHLIGHT_STROKE);
  }, [track, pointIndex]);
  return (
    <>
      <MapShapes isBackground polylines={backgroundLines} />
      <MapShapes polylines={highlightedLines} />
    </>
  );
}
