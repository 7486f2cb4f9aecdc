import type { Vertex } from '@roamwell/contracts/fences';
import { type ReactElement, useMemo } from 'react';

import { MapShapes } from '@/src/components/map/MapShapes';
import type { MapPolyline } from '@/src/components/map/MapView.types';
import type { TrailPoint } from '@/src/features/live-map/utils/trail';
import { lightColors } from '@/src/theme';

import { buildChunkLines, CHUNK_POINT_COUNT } from '../utils/playbackTrack';

const UNPLAYED_OPACITY = 0.35;

function createPolylines(lines: Vertex[][], chunkIndex: number): MapPolyline[] {
  return lines.map((vertices, lineIndex) => ({
    id: `${chunkIndex}:${lineIndex}`,
    vertices,
    color: lightColors.accent,
    strokeWidth: 4,
  }));
}

type Props = { track: TrailPoint[]; pointIndex: number };

/** A `MapView` child: the whole track, translucent after `pointIndex`. */
export function PlaybackTrack({ track, pointIndex }: Props): ReactElement {
  const chunks = useMemo(
    () =>
      Array.from({ length: Math.ceil(track.length / CHUNK_POINT_COUNT) }, (_, index) =>
        createPolylines(buildChunkLines(track, index), index),
      ),
    [track],
  );
  const allLines = useMemo(
    () => chunks.flat().map((line) => ({ ...line, strokeOpacity: UNPLAYED_OPACITY })),
    [chunks],
  );
  const chunkIndex = Math.floor(pointIndex / CHUNK_POINT_COUNT);
  const playedLines = useMemo(() => chunks.slice(0, chunkIndex).flat(), [chunks, chunkIndex]);
  const currentLines = useMemo(
    () => createPolylines(buildChunkLines(track, chunkIndex, pointIndex), chunkIndex),
    [track, chunkIndex, pointIndex],
  );
  return (
    <>
      <MapShapes polylines={allLines} />
      <MapShapes polylines={playedLines} />
      <MapShapes polylines={currentLines} />
    </>
  );
}
