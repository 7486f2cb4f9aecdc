import type { DogData } from './dogData';

const YOUNG_PUPPY_END_MONTHS = 4;
const ADULT_START_MONTHS = 12;
const SENIOR_START_MONTHS = 9 * 12;
const LARGE_DOG_SENIOR_START_MONTHS = 7 * 12;
const LARGE_DOG_WEIGHT_KG = 25;
const SEDENTARY_BELOW_MINUTES = 30;
const INACTIVE_BELOW_MINUTES = 60;
const ACTIVE_FROM_MINUTES = 150;

export type LifeStage = 'youngPuppy' | 'puppy' | 'adult' | 'senior';
export type ActivityLevel = 'sedentary' | 'inactive' | 'moderate' | 'active';

export function getLifeStage({ ageMonths, weightKg }: DogData['profile']): LifeStage {
  if (ageMonths < YOUNG_PUPPY_END_MONTHS) return 'youngPuppy';
  if (ageMonths < ADULT_START_MONTHS) return 'puppy';
  const seniorStartMonths =
    weightKg >= LARGE_DOG_WEIGHT_KG ? LARGE_DOG_SENIOR_START_MONTHS : SENIOR_START_MONTHS;
  return ageMonths < seniorStartMonths ? 'adult' : 'senior';
}

export function isPuppyStage(lifeStage: LifeStage): lifeStage is 'youngPuppy' | 'puppy' {
  return lifeStage === 'youngPuppy' || lifeStage === 'puppy';
}

/** Uses the baseline, so that two days of illness change no plan. Moderate while collecting. */
export function getActivityLevel({ baseline }: DogData['summary']): ActivityLevel {
  if (!baseline) return 'moderate';
  if (baseline.activeMinutes < SEDENTARY_BELOW_MINUTES) return 'sedentary';
  if (baseline.activeMinutes < INACTIVE_BELOW_MINUTES) return 'inactive';
  return baseline.activeMinutes < ACTIVE_FROM_MINUTES ? 'moderate' : 'active';
}
