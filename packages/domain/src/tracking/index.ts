export { CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT } from './battery';
export { hasIncidentProgress } from './danger';
export { createDogState, type DogEffect, type DogEvent, type DogState } from './dogState';
export { getFixZone, isStorableFix } from './fixes';
export { getNextDeadlineMs, reduceDogState } from './reducer';
export { buildDogStatus, getDisplayState, getSignalProblem } from './status';
export { clampFutureTimestamp, formatTimestamp, isPlausibleTimestamp } from './timestamps';
