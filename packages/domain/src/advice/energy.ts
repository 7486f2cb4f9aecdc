import type { DogData } from './dogData';
import { getActivityLevel, getLifeStage, isPuppyStage } from './traits';

/** Resting energy requirement: RER = 70 × kg^0.75 kcal a day. */
const RER_COEFFICIENT = 70;
const RER_EXPONENT = 0.75;
const TREAT_FRACTION = 0.1;

const ENERGY_RULES = {
  youngPuppy: { factor: 3.0, mealCount: 4 },
  puppy: { factor: 2.0, mealCount: 3 },
  neutered: { factor: 1.6, mealCount: 2 },
  intact: { factor: 1.8, mealCount: 2 },
  inactive: { factor: 1.4, mealCount: 2 },
  sedentary: { factor: 1.2, mealCount: 2 },
};
export type EnergyCategory = keyof typeof ENERGY_RULES;

type EnergyNeed = {
  category: EnergyCategory;
  factor: number;
  restingKcal: number;
  dailyKcal: number;
  /** Part of `dailyKcal`. */
  treatKcal: number;
  mealCount: number;
  mealKcal: number;
};

/** An unknown `neutered` counts as true, which gives the lower amount. */
function getEnergyCategory({ profile, summary }: DogData): EnergyCategory {
  const lifeStage = getLifeStage(profile);
  if (isPuppyStage(lifeStage)) return lifeStage;
  const activityLevel = getActivityLevel(summary);
  if (activityLevel === 'sedentary' || activityLevel === 'inactive') return activityLevel;
  return profile.neutered === false ? 'intact' : 'neutered';
}

export function computeEnergyNeed(dog: DogData): EnergyNeed {
  const category = getEnergyCategory(dog);
  const { factor, mealCount } = ENERGY_RULES[category];
  const restingKcal = RER_COEFFICIENT * dog.profile.weightKg ** RER_EXPONENT;
  const dailyKcal = Math.round(restingKcal * factor);
  const treatKcal = Math.floor(dailyKcal * TREAT_FRACTION);
  return {
    category,
    factor,
    restingKcal: Math.round(restingKcal),
    dailyKcal,
    treatKcal,
    mealCount,
    mealKcal: Math.round((dailyKcal - treatKcal) / mealCount),
  };
}
