import {
  computeBearingDeg,
  computeDistanceM,
  offsetPosition,
  type Position,
  RADIANS_PER_DEGREE,
} from '@roamwell/domain/geometry';
import { classifyPosition, type ZoneFence } from '@roamwell/domain/zones';

import { computeClearanceM } from '../clearance';

/** Exceeds the warning distance plus the largest GPS error and the dog's lateral sway. */
const ROAMING_CLEARANCE_M = 9;
const ESCAPE_DISTANCE_M = 35;
const MIN_STEP_M = 2;
const MAX_STEP_COUNT = 200;
const CLEARANCE_TOLERANCE_M = 0.01;
const GRID_SPACING_M = 8;
const MAX_GRID_NODE_COUNT = 2000;
const COMPASS_BEARINGS_DEG = Array.from({ length: 16 }, (_, index) => index * 22.5);

export function movePosition(origin: Position, bearingDeg: number, distanceM: number): Position {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return offsetPosition(origin, distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad));
}

function listRingPositions(center: Position, radiusM: number): Position[] {
  return COMPASS_BEARINGS_DEG.map((bearingDeg) => movePosition(center, bearingDeg, radiusM));
}

/** True when the straight path keeps `ROAMING_CLEARANCE_M`, or at least the clearance of `start`. */
export function isPathClear(fences: ZoneFence[], start: Position, end: Position): boolean {
  const lengthM = computeDistanceM(start, end);
  const bearingDeg = computeBearingDeg(start, end);
  let clearanceM = computeClearanceM(fences, start);
  const minClearanceM = Math.min(ROAMING_CLEARANCE_M, clearanceM - CLEARANCE_TOLERANCE_M);
  for (let distanceM = 0; distanceM < lengthM;) {
    distanceM = Math.min(lengthM, distanceM + Math.max(MIN_STEP_M, clearanceM - minClearanceM));
    clearanceM = computeClearanceM(fences, movePosition(start, bearingDeg, distanceM));
    if (clearanceM < minClearanceM) return false;
  }
  return true;
}

/**
 * Gradient ascent on clearance, up to `ROAMING_CLEARANCE_M` or the local maximum of a narrow fence.
 * Returns `start` itself when no step improves on it.
 */
export function findInteriorPosition(fences: ZoneFence[], start: Position): Position {
  let best = { position: start, clearanceM: computeClearanceM(fences, start) };
  for (let index = 0; index < MAX_STEP_COUNT && best.clearanceM < ROAMING_CLEARANCE_M; index++) {
    const previous = best;
    const stepM = Math.max(MIN_STEP_M, -previous.clearanceM / 2);
    for (const position of listRingPositions(previous.position, stepM)) {
      const clearanceM = computeClearanceM(fences, position);
      if (clearanceM > best.clearanceM + CLEARANCE_TOLERANCE_M) best = { position, clearanceM };
    }
    if (best === previous) break;
  }
  return best.position;
}

/** Breadth-first search on a grid around `start`. Returns no waypoints if no route is clear. */
export function findRoute(fences: ZoneFence[], start: Position, end: Position): Position[] {
  // A Map iterates over entries added during the loop, so it is both the queue and the visited set.
  const nodes = new Map([['0,0', { column: 0, row: 0, route: [] as Position[] }]]);
  for (const node of nodes.values()) {
    const position = node.route.at(-1) ?? start;
    if (isPathClear(fences, position, end)) return [...node.route, end];
    if (nodes.size > MAX_GRID_NODE_COUNT) break;
    for (const column of [node.column - 1, node.column, node.column + 1]) {
      for (const row of [node.row - 1, node.row, node.row + 1]) {
        const key = `${column},${row}`;
        const neighbor = offsetPosition(start, column * GRID_SPACING_M, row * GRID_SPACING_M);
        if (!nodes.has(key) && isPathClear(fences, position, neighbor))
          nodes.set(key, { column, row, route: [...node.route, neighbor] });
      }
    }
  }
  return [];
}

/** Sphere tracing. Infinite when the ray enters a Restricted fence from the permitted side. */
function traceEscapeDistanceM(fences: ZoneFence[], start: Position, bearingDeg: number): number {
  let distanceM = 0;
  let hasBeenInside = false;
  for (let index = 0; index < MAX_STEP_COUNT; index++) {
    const position = movePosition(start, bearingDeg, distanceM);
    const { zoneState, hasSafeFence, boundaryDistanceM } = classifyPosition(fences, position);
    if (!hasSafeFence) return ESCAPE_DISTANCE_M;
    if (zoneState === 'restricted' && hasBeenInside) break;
    hasBeenInside ||= zoneState === 'inside';
    const stepM =
      zoneState === 'outside' ? ESCAPE_DISTANCE_M - boundaryDistanceM : boundaryDistanceM;
    if (zoneState === 'outside' && stepM <= 0) return distanceM;
    distanceM += Math.max(MIN_STEP_M, stepM);
  }
  return Infinity;
}

/** The nearest position `ESCAPE_DISTANCE_M` outside every Safe fence; `start` if no ray is open. */
export function findEscapePosition(fences: ZoneFence[], start: Position): Position {
  const distancesM = COMPASS_BEARINGS_DEG.map((bearingDeg) =>
    traceEscapeDistanceM(fences, start, bearingDeg),
  );
  const distanceM = Math.min(...distancesM);
  if (distanceM === Infinity) return start;
  return movePosition(start, COMPASS_BEARINGS_DEG[distancesM.indexOf(distanceM)], distanceM);
}
