import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import type { Vertex } from '@roamwell/contracts/fences';
import {
  containsPosition,
  offsetPosition,
  type Position,
  preparePolygon,
} from '@roamwell/domain/geometry';
import { createDogState, reduceDogState } from '@roamwell/domain/tracking';
import { isUsableFix, type ZoneFence } from '@roamwell/domain/zones';

export const DIRECTION_COUNT = 8;
/** Large enough that a track meets only the near edge. */
const FENCE_EXTENT_M = 5000;
const PLAIN_DEDUPLICATION_WINDOW_MS = 120_000;

type Replay = { alertTimesMs: number[]; plainAlertTimesMs: number[] };

function createFence(origin: Position, boundaryDistanceM: number, angleRad: number): ZoneFence {
  const polygon = [
    [boundaryDistanceM, -FENCE_EXTENT_M],
    [boundaryDistanceM, FENCE_EXTENT_M],
    [-FENCE_EXTENT_M, FENCE_EXTENT_M],
    [-FENCE_EXTENT_M, -FENCE_EXTENT_M],
  ].map(([x, y]): Vertex => {
    const eastM = x * Math.cos(angleRad) - y * Math.sin(angleRad);
    const northM = x * Math.sin(angleRad) + y * Math.cos(angleRad);
    const { lat, lng } = offsetPosition(origin, eastM, northM);
    return [lat, lng];
  });
  return {
    id: 'fence',
    type: 'safe',
    parentId: null,
    enabled: true,
    prepared: preparePolygon(polygon),
  };
}

function replayReducer(fixes: ReportedFix[], fence: ZoneFence): number[] {
  let state = createDogState();
  return fixes.flatMap((fix, id) => {
    const nowMs = Date.parse(fix.ts);
    const result = reduceDogState(
      state,
      { type: 'fix', fix: { ...fix, id, collarId: 'collar' } },
      { nowMs, fences: [fence] },
    );
    state = result.state;
    return result.effects.filter(({ type }) => type === 'alert').map(() => nowMs);
  });
}

/** The baseline: every usable fix sets the zone, and exits are deduplicated for 2 min. */
function replayPlainRule(fixes: ReportedFix[], fence: ZoneFence): number[] {
  const alertTimesMs: number[] = [];
  let wasInside = false;
  for (const fix of fixes.filter(isUsableFix)) {
    const timeMs = Date.parse(fix.ts);
    const isInside = containsPosition(fence.prepared, fix);
    const isDuplicate = timeMs - (alertTimesMs.at(-1) ?? -Infinity) < PLAIN_DEDUPLICATION_WINDOW_MS;
    if (wasInside && !isInside && !isDuplicate) alertTimesMs.push(timeMs);
    wasInside = isInside;
  }
  return alertTimesMs;
}

/** Replays a dog that starts Inside at `origin`, once for each direction of a straight boundary. */
export function replayTrack(
  fixes: ReportedFix[],
  origin: Position,
  boundaryDistanceM: number,
): Replay[] {
  const ts = new Date(Date.parse(fixes[0].ts) - 1000).toISOString();
  const replayedFixes = [
    { ...fixes[0], lat: origin.lat, lng: origin.lng, ts, accuracyM: 5 },
    ...fixes,
  ];
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const fence = createFence(origin, boundaryDistanceM, (2 * Math.PI * index) / DIRECTION_COUNT);
    return {
      alertTimesMs: replayReducer(replayedFixes, fence),
      plainAlertTimesMs: replayPlainRule(replayedFixes, fence),
    };
  });
}
