import type { Units } from '@roamwell/contracts/accounts';
import { type DogProfile, KILOGRAMS_PER_POUND } from '@roamwell/contracts/dogs';
import type { Activity } from '@roamwell/contracts/healthActivity';
import type { WeightEntry } from '@roamwell/contracts/healthRecords';
import type { HealthReminder } from '@roamwell/contracts/healthReminders';

/** Everything that a report may show. It has no position, fence or time zone. */
export type ReportData = {
  dog: Pick<DogProfile, 'name' | 'breed' | 'birthDate' | 'sex' | 'neutered'>;
  activity: Omit<Activity, 'timeZone'>;
  reminders: HealthReminder[];
  /** Up to the end of the period, oldest first. */
  weights: WeightEntry[];
  units: Units;
};

export const WEIGHT_UNITS: Record<Units, string> = { metric: 'kg', imperial: 'lb' };

export function convertWeight(weightKg: number, units: Units): number {
  return Number((units === 'metric' ? weightKg : weightKg / KILOGRAMS_PER_POUND).toFixed(1));
}
