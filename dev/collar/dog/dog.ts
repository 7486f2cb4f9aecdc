import type { CommandKind } from '@roamwell/contracts/commands';
import type { ActivityState } from '@roamwell/contracts/tracking';
import { computeBearingDeg, computeDistanceM, type Position } from '@roamwell/domain/geometry';

import { computeClearanceM } from '../clearance';
import type { StoredFence } from '../firmware/config';
import type { Random } from '../random';
import { type Behavior, BEHAVIORS, planIdleTasks, planPlayTasks, type Task } from './behaviors';
import { findEscapePosition, findInteriorPosition, findRoute, movePosition } from './navigation';

const ACCELERATION_MPS2 = 2;
const SPRINT_ACCELERATION_MPS2 = 7;
const SWAY_AMPLITUDE_M = 0.25;
const SWAY_PERIOD_S = 11;
const STAY_DURATION_S = 60;
const DESTINATION_REST_S = 180;
const RETREAT_DISTANCE_M = 4;
const UNRESPONSIVE_BEHAVIORS: Behavior[] = ['chasing', 'fleeing', 'returning'];
const HIDING_DURATION_S = 30;
/** How much further than a chasing dog a fleeing one runs. */
const FLEEING_EXTRA_DISTANCE_M = 40;
/** The dog does not walk to a Safe fence that is further away. */
const MAX_RETURN_DISTANCE_M = 1000;

export type DogMotion = {
  position: Position;
  speedMps: number;
  activityState: ActivityState;
  behavior: Behavior;
};

export type SimulatedDog = {
  /** Advances the dog by one second. */
  advanceStep: () => void;
  getMotion: () => DogMotion;
  /** A trained dog knows its boundaries, so it is given the collar's fences. */
  setFences: (fences: StoredFence[]) => void;
  handleFenceFeedback: () => void;
  /** The dog does not know where beacons are, so it retraces its last step. */
  handleBeaconFeedback: () => void;
  handleCommand: (kind: CommandKind) => void;
  /** Runs straight to `target` through any feedback, and rests there for 3 min. */
  runToPosition: (target: Position) => void;
  leaveFence: () => void;
  approachBoundary: () => void;
  /** Sprints out of the fence in fear, hides, then returns. Infinity hides until it is called. */
  fleeThreat: (hidingDurationS?: number) => void;
  startPlay: () => void;
  /** Runs home. A dog that is out of range of every Safe fence is relocated into one. */
  returnHome: () => void;
};

type DogOptions = { home: Position; start: Position; random: Random };

export function createSimulatedDog({ home, start, random }: DogOptions): SimulatedDog {
  let fences: StoredFence[] = [];
  let position = start;
  let previousPosition = start;
  let rangeCenter = home;
  let speedMps = 0;
  let behavior: Behavior = 'resting';
  let elapsedS = 0;
  let tasks: Task[] = [];
  /** Directed tasks come from a command or the console, and survive a change of fences. */
  let isDirected = false;

  function setDirectedTasks(directedTasks: Task[]): void {
    tasks = directedTasks;
    isDirected = true;
  }

  function isInFenceRange(origin: Position): boolean {
    return computeClearanceM(fences, origin) > -MAX_RETURN_DISTANCE_M;
  }

  /** Enters the permitted area by the shortest path, then continues toward `home` if it can. */
  function planReturnTasks(): Task[] {
    const entry = findInteriorPosition(fences, position);
    const isHomeInRange = computeDistanceM(entry, home) < MAX_RETURN_DISTANCE_M;
    const route = isHomeInRange ? findRoute(fences, entry, findInteriorPosition(fences, home)) : [];
    rangeCenter = route.at(-1) ?? entry;
    const targets = entry === position && route.length > 0 ? route : [entry, ...route];
    return targets.map((target) => ({ behavior: 'returning', target }));
  }

  function planTasks(): Task[] {
    if (!isInFenceRange(position))
      return planIdleTasks({ fences: [], position, rangeCenter: position }, random);
    const isAway =
      computeClearanceM(fences, position) < 0 ||
      computeDistanceM(position, rangeCenter) > MAX_RETURN_DISTANCE_M;
    if (isAway) return planReturnTasks();
    const target = findInteriorPosition(fences, position);
    if (target !== position) return [{ behavior: 'wandering', target }];
    if (computeClearanceM(fences, rangeCenter) < 0) rangeCenter = position;
    return planIdleTasks({ fences, position, rangeCenter }, random);
  }

  /** Returns true on arrival. */
  function moveToward(target: Position): boolean {
    const distanceM = computeDistanceM(position, target);
    const gaitSpeedMps = BEHAVIORS[behavior].speedMps * random.sampleUniform(0.85, 1.15);
    const isSprinting = behavior === 'fleeing' || behavior === 'playing';
    const accelerationMps2 = isSprinting ? SPRINT_ACCELERATION_MPS2 : ACCELERATION_MPS2;
    speedMps = Math.min(gaitSpeedMps, speedMps + accelerationMps2, distanceM);
    if (speedMps === distanceM) {
      position = target;
      return true;
    }
    const bearingDeg = computeBearingDeg(position, target);
    const swayM =
      Math.min(SWAY_AMPLITUDE_M, speedMps / 2) * Math.sin((2 * Math.PI * elapsedS) / SWAY_PERIOD_S);
    position = movePosition(movePosition(position, bearingDeg, speedMps), bearingDeg + 90, swayM);
    return false;
  }

  function runToPosition(target: Position): void {
    setDirectedTasks([
      { behavior: 'chasing', target },
      { behavior: 'resting', remainingS: DESTINATION_REST_S },
    ]);
  }

  return {
    runToPosition,
    advanceStep() {
      elapsedS += 1;
      previousPosition = position;
      if (tasks.length === 0) {
        tasks = planTasks();
        isDirected = false;
      }
      const [task] = tasks;
      behavior = task.behavior;
      if ('target' in task) {
        if (moveToward(task.target)) tasks.shift();
        return;
      }
      speedMps = 0;
      task.remainingS -= 1;
      if (task.remainingS <= 0) tasks.shift();
    },
    getMotion: () => ({
      position,
      speedMps,
      behavior,
      activityState: BEHAVIORS[behavior].activityState,
    }),
    setFences(nextFences) {
      if (nextFences !== fences && !isDirected) tasks = [];
      fences = nextFences;
    },
    handleFenceFeedback() {
      if (!UNRESPONSIVE_BEHAVIORS.includes(behavior)) tasks = [];
    },
    handleBeaconFeedback() {
      if (UNRESPONSIVE_BEHAVIORS.includes(behavior)) return;
      const bearingDeg = computeBearingDeg(position, previousPosition);
      tasks = [
        { behavior: 'wandering', target: movePosition(position, bearingDeg, RETREAT_DISTANCE_M) },
      ];
    },
    handleCommand(kind) {
      if (kind === 'stay') setDirectedTasks([{ behavior: 'staying', remainingS: STAY_DURATION_S }]);
      if (kind === 'recall') setDirectedTasks(isInFenceRange(position) ? planReturnTasks() : []);
    },
    leaveFence: () => runToPosition(findEscapePosition(fences, position)),
    approachBoundary() {
      setDirectedTasks([{ behavior: 'exploring', target: findEscapePosition(fences, position) }]);
    },
    fleeThreat(hidingDurationS = HIDING_DURATION_S) {
      const exit = findEscapePosition(fences, position);
      const target = movePosition(
        exit,
        computeBearingDeg(position, exit),
        FLEEING_EXTRA_DISTANCE_M,
      );
      setDirectedTasks([
        { behavior: 'fleeing', target },
        { behavior: 'hiding', remainingS: hidingDurationS },
      ]);
    },
    startPlay: () => setDirectedTasks(planPlayTasks({ fences, position, rangeCenter }, random)),
    returnHome() {
      const safeFence = fences.find(({ type, enabled }) => type === 'safe' && enabled);
      if (safeFence && !isInFenceRange(position)) {
        const [[lat, lng]] = safeFence.polygon;
        position = findInteriorPosition(fences, { lat, lng });
      }
      setDirectedTasks(planReturnTasks());
    },
  };
}
