import type { Units } from '@roamwell/contracts/accounts';
import { KILOGRAMS_PER_POUND } from '@roamwell/contracts/dogs';

import type { DogData } from './dogData';
import { computeEnergyNeed, type EnergyCategory } from './energy';
import {
  describeActivity,
  describeAge,
  escapeMarkdown,
  formatList,
  joinBlocks,
} from './formatting';
import { getLifeStage, isPuppyStage } from './traits';

const EXAMPLE_FOOD_KCAL_PER_100_G = 360;

const CATEGORY_DESCRIPTIONS: Record<EnergyCategory, string> = {
  youngPuppy: 'a puppy under 4 months',
  puppy: 'a growing puppy',
  neutered: 'a neutered or spayed adult',
  intact: "an adult who isn't neutered or spayed",
  inactive: 'an inactive dog',
  sedentary: 'a very inactive dog',
};

function describeWeight(weightKg: number, units: Units): string {
  const kilograms = `${Number(weightKg.toFixed(1))} kg`;
  if (units === 'metric') return kilograms;
  return `${Number((weightKg / KILOGRAMS_PER_POUND).toFixed(1))} lb (${kilograms})`;
}

export function buildNutritionPlan(dog: DogData, units: Units): string {
  const { profile, summary } = dog;
  const name = escapeMarkdown(profile.name);
  const need = computeEnergyNeed(dog);
  const isPuppy = isPuppyStage(getLifeStage(profile));
  const exampleMealGrams = Math.round((100 * need.mealKcal) / EXAMPLE_FOOD_KCAL_PER_100_G);
  return joinBlocks(
    `## Nutrition plan for ${name}`,
    `Start with about **${need.dailyKcal} kcal a day**.`,
    formatList(
      `**Meals:** ${need.mealCount} a day, about ${need.mealKcal} kcal each.`,
      `**Treats:** up to ${need.treatKcal} kcal a day, training rewards included.`,
      `**Portion:** about ${exampleMealGrams} g a meal if the food has ${EXAMPLE_FOOD_KCAL_PER_100_G} kcal per 100 g. Check your label, since foods differ a lot.`,
      `**Food:** a complete ${isPuppy ? 'puppy' : 'adult'} food, with fresh water always in reach.`,
    ),
    '### What this assumes',
    formatList(
      `Your dog is ${describeAge(profile.ageMonths)}, and ${describeWeight(profile.weightKg, units)} is a healthy weight.`,
      `At that weight, resting takes ${need.restingKcal} kcal a day. That is multiplied by ${need.factor.toFixed(1)} for ${CATEGORY_DESCRIPTIONS[need.category]}.`,
      need.category === 'neutered' &&
        !profile.neutered &&
        `The profile doesn't say whether ${name} is neutered or spayed, so this assumes yes. Edit the profile if not.`,
      !isPuppy && describeActivity(summary),
      need.category === 'youngPuppy' &&
        'Your puppy is fully weaned. If not, ask your vet what to feed.',
      `There is no illness${profile.sex === 'female' && !profile.neutered && !isPuppy ? ', pregnancy' : ''} or diet from your vet to allow for.`,
    ),
    '### Adjust as you go',
    isPuppy
      ? `Weigh ${name} every week and ask for a new plan, because needs change quickly with growth.`
      : `Weigh ${name} every two weeks. You should feel the ribs easily and see a waist from above. If the weight drifts, change the portions by about a tenth.`,
  );
}
