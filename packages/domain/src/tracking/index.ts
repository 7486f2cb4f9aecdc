export { CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT } from './battery';
export { hasIncidentProgress, resolveDangerTime } from './danger';
export {
  createDogState,
  type DangerReport,
  type DogEffect,
  type DogEvent,
  type DogState,
} from './dogState';
export { getFixZone, isStorableFix } from './fixes';
export { getNextDeadlineMs, reduceDogState } from './reducer';
export { buildDogStatus, getDisplayState, getSignalProblem } from './status';
export { formatTimestamp, isPlausibleTimestamp } from './timestamps';
