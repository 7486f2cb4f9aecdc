import type { Rhythm } from './dailyRhythm';

const DEFAULT_RHYTHM: Rhythm = { walkMinutes: 125, playMinutes: 35 };
const HERDING_RHYTHM: Rhythm = { walkMinutes: 130, playMinutes: 115 };
/** Under half of the herding rhythm's active minutes and over half of its walking, on any day. */
const INJURED_RHYTHM: Rhythm = { walkMinutes: 88, playMinutes: 4 };

export const INJURED_DOG_NAME = 'Scout';
export const INJURY_AGE_DAYS = 2;

export function getUsualRhythm(dogName: string): Rhythm {
  return dogName === INJURED_DOG_NAME ? HERDING_RHYTHM : DEFAULT_RHYTHM;
}

/** `ageDays` is 0 for the day of the seed. */
export function getSeedRhythm(dogName: string, ageDays: number): Rhythm {
  const isInjured = dogName === INJURED_DOG_NAME && ageDays <= INJURY_AGE_DAYS;
  return isInjured ? INJURED_RHYTHM : getUsualRhythm(dogName);
}
