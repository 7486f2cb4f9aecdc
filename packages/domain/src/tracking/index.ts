export { LOW_BATTERY_PCT } from './battery';
export { createDogState, type DogEffect, type DogEvent, type DogState } from './dogState';
export { isStorableFix } from './fixes';
export { getNextDeadlineMs, reduceDogState } from './reducer';
export { buildDogStatus, getDisplayState, getSignalProblem } from './status';
export { isPlausibleTimestamp } from './timestamps';
