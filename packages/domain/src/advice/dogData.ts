import type { DogProfile } from '@roamwell/contracts/dogs';
import type { DaySummary } from '@roamwell/contracts/healthActivity';
import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import { DateTime } from 'luxon';

import { computeBaseline, selectDays } from '../health/baseline';
import { addDays } from '../health/calendar';
import { buildChartGuide, evaluateReminders, type HealthHistory } from '../health/reminders';
import { buildReminderText } from '../health/reminderText';

const SUMMARY_DAY_COUNT = 14;

/** All that advice may know about a dog. It has no field for a location, fence or address. */
export type DogData = {
  profile: Omit<DogProfile, 'birthDate'> & { ageMonths: number };
  summary: {
    /** The last 14 finished days, oldest first. */
    days: Pick<DaySummary, 'date' | 'isValid' | 'activeMinutes' | 'restMinutes' | 'steps'>[];
    validDayCount: number;
    requiredDayCount: number;
    /** The baseline of the Health charts; null while collecting. */
    baseline: { activeMinutes: number; restMinutes: number } | null;
    openReminders: Pick<HealthReminder, 'title' | 'message' | 'signs' | 'vetAdvice'>[];
  };
};

function buildSummary(history: HealthHistory, dogName: string, today: string): DogData['summary'] {
  const lastDate = addDays(today, -1);
  // Evaluating here gives the daily job's result even before that job has run.
  const reminders = evaluateReminders(history, [lastDate], () => '');
  const activityGuide = buildChartGuide(history, 'activity', lastDate);
  const restGuide = buildChartGuide(history, 'rest', lastDate);
  const { validDayCount, requiredDayCount } = computeBaseline(history.days, lastDate);
  return {
    days: selectDays(history.days, lastDate, SUMMARY_DAY_COUNT).map(
      ({ date, isValid, activeMinutes, restMinutes, steps }) => ({
        date,
        isValid,
        activeMinutes,
        restMinutes,
        steps,
      }),
    ),
    validDayCount,
    requiredDayCount,
    baseline: activityGuide &&
      restGuide && {
        activeMinutes: Math.round(activityGuide.baseline),
        restMinutes: Math.round(restGuide.baseline),
      },
    openReminders: reminders
      .filter(({ status }) => status === 'open')
      .map((reminder) => buildReminderText(reminder, dogName)),
  };
}

/** Copies each field by name, because the caller's record also holds the dog's position. */
export function buildDogData(
  { name, breed, birthDate, sex, weightKg, neutered = null }: DogProfile,
  history: HealthHistory,
  today: string,
): DogData {
  const [birthDay, currentDay] = [birthDate, today].map((date) =>
    DateTime.fromISO(date, { zone: 'utc' }),
  );
  const ageMonths = Math.max(0, Math.floor(currentDay.diff(birthDay, 'months').months));
  return {
    profile: { name, breed, ageMonths, sex, weightKg, neutered },
    summary: buildSummary(history, name, today),
  };
}
