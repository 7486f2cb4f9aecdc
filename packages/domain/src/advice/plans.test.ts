import { describe, expect, test } from 'vitest';

import { buildConditionCheck } from './conditionCheck';
import { buildDogData } from './dogData';
import { computeEnergyNeed } from './energy';
import { buildNutritionPlan } from './nutritionPlan';
import { buildTrainingPlan } from './trainingPlan';

const TODAY = '2027-06-15';
const ADULT_PROFILE = {
  name: 'Rex',
  breed: '',
  birthDate: '2023-01-01',
  sex: 'male',
  weightKg: 15,
};

function createDogData(profile = {}, activeMinutes?: number) {
  const dog = buildDogData({ ...ADULT_PROFILE, ...profile }, { days: [], reminders: [] }, TODAY);
  if (activeMinutes !== undefined) dog.summary.baseline = { activeMinutes, restMinutes: 800 };
  return dog;
}

describe('energy need', () => {
  test.each([
    ['a neutered 15 kg adult', { neutered: true }, 100, 1.6, 854],
    ['an inactive 20 kg adult', { weightKg: 20 }, 45, 1.4, 927],
    ['a very inactive 20 kg adult', { weightKg: 20 }, 20, 1.2, 794],
    ['an intact adult', { neutered: false }, 100, 1.8, 960],
    ['an adult with no baseline or neuter status', {}, undefined, 1.6, 854],
    ['a puppy one day short of 4 months', { birthDate: '2027-02-16', weightKg: 5 }, 20, 3, 702],
    ['a puppy of 4 months', { birthDate: '2027-02-15', weightKg: 5 }, 20, 2, 468],
    ['a puppy one day short of 12 months', { birthDate: '2026-06-16' }, 100, 2, 1067],
    ['a dog of 12 months', { birthDate: '2026-06-15' }, 100, 1.6, 854],
  ])('of %s', (_name, profile, activeMinutes, factor, dailyKcal) => {
    const need = computeEnergyNeed(createDogData(profile, activeMinutes));
    expect(need).toMatchObject({ factor, dailyKcal });
    expect(need.mealKcal * need.mealCount + need.treatKcal).toBeCloseTo(dailyKcal, -1);
  });
});

test('states the assumed neuter status and activity only when they are unknown', () => {
  expect(buildNutritionPlan(createDogData(), 'metric')).toMatch(
    /assumes yes.*Average activity is assumed/s,
  );
  const plan = buildNutritionPlan(createDogData({ neutered: true }, 100), 'imperial');
  expect(plan).not.toMatch(/assumes yes|is assumed/);
  expect(plan).toContain('33.1 lb');
});

test.each([
  [
    'a puppy',
    { birthDate: '2027-03-10', weightKg: 6 },
    120,
    /805 kcal a day.*4 a day/s,
    /12 weeks.*4 sessions of 2 minutes.*long line on until/s,
  ],
  [
    'an active adult',
    { weightKg: 20 },
    200,
    /1059 kcal a day.*2 a day/s,
    /4 weeks.*2 sessions of 14 minutes.*tug or fetch/s,
  ],
  [
    'an inactive senior',
    { birthDate: '2015-01-01', weightKg: 20 },
    40,
    /927 kcal a day.*inactive/s,
    /8 weeks.*2 sessions of 6 minutes.*senior.*pace easy/s,
  ],
])(
  'scales both plans to %s',
  (_name, profile, activeMinutes, nutritionPattern, trainingPattern) => {
    const dog = createDogData(profile, activeMinutes);
    expect(buildNutritionPlan(dog, 'metric')).toMatch(nutritionPattern);
    expect(buildTrainingPlan(dog)).toMatch(trainingPattern);
    expect(buildTrainingPlan(dog)).not.toMatch(/static/i);
  },
);

test('gives no reassurance without a baseline, recent days or enough wear time', () => {
  expect(buildConditionCheck(createDogData())).toContain('**Collecting baseline:** 0 of 7 days');
  const dog = createDogData({}, 200);
  expect(buildConditionCheck(dog)).toContain('Not enough recent data');
  dog.summary.days = [{ isValid: true, activeMinutes: 20, restMinutes: 600 }];
  expect(buildConditionCheck(dog)).toContain('worn less than usual');
  expect(buildConditionCheck(dog)).not.toContain('No change');
});

test("escapes markdown in the dog's name", () => {
  const plan = buildTrainingPlan(createDogData({ name: '*Rex* [a](b)' }));
  expect(plan).toContain('for \\*Rex\\* \\[a\\](b)');
});
