import { applyCollarStatus } from './battery';
import {
  applyDangerReport,
  endDanger,
  expireDanger,
  getDangerDeadlineMs,
  resumeDanger,
} from './danger';
import {
  createDogState,
  type DogEffect,
  type DogEvent,
  type DogState,
  type ReducerContext,
  type Reduction,
} from './dogState';
import { applyFix } from './fixes';
import { checkLostPosition, getLostPositionDeadlineMs } from './lostPosition';
import { checkOffline, getOfflineDeadlineMs, recordContact } from './offline';
import { endPause, expirePause, getPauseDeadlineMs, startPause } from './pauses';
import { getPendingAlertDeadlineMs, releasePendingAlert } from './pendingAlerts';
import { recordListeningStart } from './silence';
import { applyFenceChange } from './zoneTransitions';

type DeadlineRule = {
  getDeadlineMs: (state: DogState) => number | undefined;
  /** Does nothing before the deadline, and leaves no deadline that is due. */
  applyTick: (reduction: Reduction) => void;
};

/**
 * In order of precedence: the end of Danger or of a pause replaces a pending alert, and Offline a
 * lost position.
 */
const DEADLINE_RULES: DeadlineRule[] = [
  { getDeadlineMs: getDangerDeadlineMs, applyTick: expireDanger },
  { getDeadlineMs: getPauseDeadlineMs, applyTick: expirePause },
  { getDeadlineMs: getPendingAlertDeadlineMs, applyTick: releasePendingAlert },
  { getDeadlineMs: getOfflineDeadlineMs, applyTick: checkOffline },
  { getDeadlineMs: getLostPositionDeadlineMs, applyTick: checkLostPosition },
];

/** Keeps what belongs to the dog, and forgets what the previous collar reported. */
function resetCollarState(reduction: Reduction): void {
  endDanger(reduction, 'collarRemoved');
  const { revision, pause, zoneAlerts, openAlertAtMs } = reduction.state;
  reduction.state = { ...createDogState(), revision, pause, zoneAlerts, openAlertAtMs };
  applyFenceChange(reduction);
}

function applyEvent(reduction: Reduction, event: DogEvent): void {
  switch (event.type) {
    case 'contact':
      return recordContact(reduction);
    case 'fix':
      recordContact(reduction);
      return applyFix(reduction, event.fix);
    case 'collarStatus':
      recordContact(reduction);
      return applyCollarStatus(reduction, event.status);
    case 'danger':
      recordContact(reduction);
      return applyDangerReport(reduction, event.report, event.newIncidentId);
    case 'dangerResumed':
      return resumeDanger(reduction, event.eventId);
    case 'fencesChanged':
      return applyFenceChange(reduction);
    case 'pauseStarted':
      return startPause(reduction, Date.parse(event.until), event.userId);
    case 'pauseEnded':
      return endPause(reduction);
    case 'collarChanged':
      return resetCollarState(reduction);
    case 'tick':
      recordListeningStart(reduction.state, event.listeningSinceMs);
      return DEADLINE_RULES.forEach(({ applyTick }) => applyTick(reduction));
  }
}

function hasChangedField(state: DogState, otherState: DogState): boolean {
  return (Object.keys(state) as (keyof DogState)[]).some((key) => state[key] !== otherState[key]);
}

/** Pure. Returns the same `state` object when the event changes nothing, and a new revision otherwise. */
export function reduceDogState(
  state: DogState,
  event: DogEvent,
  { nowMs, fences }: ReducerContext,
): { state: DogState; effects: DogEffect[] } {
  const reduction: Reduction = { state: { ...state }, effects: [], nowMs, fences };
  applyEvent(reduction, event);
  const { state: nextState, effects } = reduction;
  if (!hasChangedField(nextState, state) && !hasChangedField(state, nextState))
    return { state, effects };
  nextState.revision++;
  return { state: nextState, effects };
}

/** The time of the next `tick` that the state needs, or null when it needs none. */
export function getNextDeadlineMs(state: DogState): number | null {
  const deadlineMs = Math.min(
    ...DEADLINE_RULES.map(({ getDeadlineMs }) => getDeadlineMs(state) ?? Infinity),
  );
  return deadlineMs === Infinity ? null : deadlineMs;
}
