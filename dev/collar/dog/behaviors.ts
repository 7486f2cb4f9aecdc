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
const PLAY_SPRINT_COUNT = 6;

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
  /** Ignores fence feedback, and is the only behavior that the stress sensor registers. */
  fleeing: { activityState: 'run', speedMps: 9 },
  hiding: { activityState: 'rest', speedMps: 0 },
  playing: { activityState: 'run', speedMps: 9 },
} satisfies Record<string, { activityState: ActivityState; speedMps: number }>;

export type Behavior = keyof typeof BEHAVIORS;

/** Ends on arrival at `target`, or after `remainingS` in one position. */
export type Task = { behavior: Behavior } & ({ target: Position } | { remainingS: number });

type Surroundings = { fences: ZoneFence[]; position: Position; rangeCenter: Position };

/** Returns a position within `radiusM` of `center` that has a clear path, or the dog's own. */
function sampleTarget(
  { fences, position }: Surroundings,
  { sampleUniform }: Random,
  center: Position,
  radiusM: number,
): Position {
  for (let attempt = 0; attempt < MAX_TARGET_ATTEMPT_COUNT; attempt++) {
    const target = movePosition(center, sampleUniform(0, 360), sampleUniform(0, radiusM));
    if (isPathClear(fences, position, target)) return target;
  }
  return position;
}

export function planPlayTasks(surroundings: Surroundings, random: Random): Task[] {
  let { position } = surroundings;
  return Array.from({ length: PLAY_SPRINT_COUNT }, () => {
    position = sampleTarget(
      { ...surroundings, position },
      random,
      surroundings.rangeCenter,
      FENCED_RANGE_M,
    );
    return { behavior: 'playing', target: position };
  });
}

/** Chooses what an undirected dog does next. Every path keeps clear of the boundaries. */
export function planIdleTasks(surroundings: Surroundings, random: Random): Task[] {
  const { fences, position, rangeCenter } = surroundings;
  const { sampleUniform } = random;
  const isFenced = computeClearanceM(fences, position) !== Infinity;
  const rangeM = isFenced ? FENCED_RANGE_M : UNFENCED_RANGE_M;
  const percentile = sampleUniform(0, 100);
  if (percentile < 40)
    return [
      { behavior: 'wandering', target: sampleTarget(surroundings, random, rangeCenter, rangeM) },
    ];
  if (percentile < 65)
    return [{ behavior: 'sniffing', target: sampleTarget(surroundings, random, position, 4) }];
  const target = sampleTarget(surroundings, random, rangeCenter, rangeM);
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
