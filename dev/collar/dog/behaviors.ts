import type { ActivityState } from '@roamwell/contracts/tracking';
import type { Position } from '@roamwell/domain/geometry';
import type { ZoneFence } from '@roamwell/domain/zones';

import { computeClearanceM } from '../clearance';
import type { Random } from '../random';
import { isPathClear, movePosition } from './navigation';

const FENCED_RANGE_M = 60;
/** Small, so that a first fence drawn around the pin contains the dog. */
const UNFENCED_RANGE_M = 12;
const MAX_TARGET_ATTEMPT_COUNT = 20;

export const BEHAVIORS = {
  wandering: { activityState: 'walk', speedMps: 1.2 },
  sniffing: { activityState: 'walk', speedMps: 0.3 },
  running: { activityState: 'run', speedMps: 5 },
  jumping: { activityState: 'jump', speedMps: 0 },
  resting: { activityState: 'rest', speedMps: 0 },
  staying: { activityState: 'rest', speedMps: 0 },
  returning: { activityState: 'run', speedMps: 4 },
  /** Moves toward a boundary and turns back at the warning tone. */
  exploring: { activityState: 'walk', speedMps: 1.6 },
  /** Ignores fence feedback. */
  chasing: { activityState: 'run', speedMps: 5 },
} satisfies Record<string, { activityState: ActivityState; speedMps: number }>;

export type Behavior = keyof typeof BEHAVIORS;

/** Ends on arrival at `target`, or after `remainingS` in one position. */
export type Task = { behavior: Behavior } & ({ target: Position } | { remainingS: number });

type Surroundings = { fences: ZoneFence[]; position: Position; rangeCenter: Position };

/** Chooses what an undirected dog does next. Every path keeps clear of the boundaries. */
export function planIdleTasks(
  { fences, position, rangeCenter }: Surroundings,
  { sampleUniform }: Random,
): Task[] {
  function sampleTarget(center: Position, radiusM: number): Position {
    for (let attempt = 0; attempt < MAX_TARGET_ATTEMPT_COUNT; attempt++) {
      const target = movePosition(center, sampleUniform(0, 360), sampleUniform(0, radiusM));
      if (isPathClear(fences, position, target)) return target;
    }
    return position;
  }

  const isFenced = computeClearanceM(fences, position) !== Infinity;
  const rangeM = isFenced ? FENCED_RANGE_M : UNFENCED_RANGE_M;
  const percentile = sampleUniform(0, 100);
  if (percentile < 40)
    return [{ behavior: 'wandering', target: sampleTarget(rangeCenter, rangeM) }];
  if (percentile < 65) return [{ behavior: 'sniffing', target: sampleTarget(position, 4) }];
  const target = sampleTarget(rangeCenter, rangeM);
  if (percentile < 85) {
    return [
      { behavior: 'running', target },
      { behavior: 'jumping', remainingS: sampleUniform(2, 5) },
    ];
  }
  return [
    { behavior: 'wandering', target },
    { behavior: 'resting', remainingS: sampleUniform(15, 45) },
  ];
}
