import type { Polygon, Vertex } from '@roamwell/contracts/fences';

import { computeBounds, getCenterLongitude } from '../geometry/bounds';
import { alignLongitude, computeDegreeLengths, computeDistanceM } from '../geometry/geodesy';
import { MINUTE_MS } from '../time';
import { MAX_USABLE_ACCURACY_M } from '../zones';
import { MAX_TRACK_GAP_MS, type TrackPoint } from './track';

/** About twice a receiver's usual error, so that a resting dog stays within one or two cells. */
const MIN_CELL_SIZE_M = 10;
/** Cells grow with the track's extent, so that they stay visible when the whole track is in view. */
const MAX_CELLS_PER_SIDE = 24;
/** Each cell is a native view on phones. */
const MAX_CELL_COUNT = 200;
/** A collar may report this rarely while the dog rests. */
const MAX_STATIONARY_GAP_MS = 10 * MINUTE_MS;

export type HeatCell = { id: string; polygon: Polygon; durationMs: number };

/** The time that the dog is known to have spent at `point`. A gap counts only if it did not move. */
function computeDwellMs(point: TrackPoint, nextPoint: TrackPoint): number {
  const intervalMs = nextPoint.timeMs - point.timeMs;
  if (intervalMs <= MAX_TRACK_GAP_MS) return intervalMs;
  const [from, to] = [point, nextPoint].map(({ vertex: [lat, lng] }) => ({ lat, lng }));
  const isStationary =
    intervalMs <= MAX_STATIONARY_GAP_MS && computeDistanceM(from, to) <= MAX_USABLE_ACCURACY_M;
  return isStationary ? intervalMs : 0;
}

/** The squares of a grid in which the dog spent time, longest first. `track` is oldest first. */
export function computeHeatCells(track: TrackPoint[]): HeatCell[] {
  if (track.length < 2) return [];
  const bounds = computeBounds(track.map(({ vertex }) => vertex));
  const { south, west, north, east } = bounds;
  const centerLng = getCenterLongitude(bounds);
  const { eastM, northM } = computeDegreeLengths((south + north) / 2);
  const extentM = Math.max((east - west) * eastM, (north - south) * northM);
  const cellSizeM = Math.max(MIN_CELL_SIZE_M, extentM / MAX_CELLS_PER_SIDE);
  const [heightDeg, widthDeg] = [cellSizeM / northM, cellSizeM / eastM];

  // Cell 0 is centered on the south-west corner, which adds a half cell at each side.
  const columnCount = MAX_CELLS_PER_SIDE + 1;
  const durationsMs = new Array<number>(columnCount ** 2).fill(0);
  for (let index = 0; index < track.length - 1; index++) {
    const { vertex } = track[index];
    const row = Math.round((vertex[0] - south) / heightDeg);
    const column = Math.round((alignLongitude(vertex[1], centerLng) - west) / widthDeg);
    durationsMs[row * columnCount + column] += computeDwellMs(track[index], track[index + 1]);
  }

  function createCellPolygon(cellIndex: number): Polygon {
    const getCorner = (rowOffset: number, columnOffset: number): Vertex => [
      south + (Math.floor(cellIndex / columnCount) + rowOffset) * heightDeg,
      alignLongitude(west + ((cellIndex % columnCount) + columnOffset) * widthDeg, 0),
    ];
    return [getCorner(-0.5, -0.5), getCorner(-0.5, 0.5), getCorner(0.5, 0.5), getCorner(0.5, -0.5)];
  }

  return durationsMs
    .flatMap((durationMs, cellIndex) =>
      durationMs > 0
        ? { id: String(cellIndex), polygon: createCellPolygon(cellIndex), durationMs }
        : [],
    )
    .sort((first, second) => second.durationMs - first.durationMs)
    .slice(0, MAX_CELL_COUNT);
}
