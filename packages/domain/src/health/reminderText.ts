import type {
  HealthReminder,
  ReminderEvidence,
  ReminderMetric,
} from '@roamwell/contracts/healthReminders';

import { computeMeans } from './means';
import { scaleValue } from './rules';

/** A reminder mentions wear time that differs from the baseline's by more than this share. */
const WEAR_MENTION_FRACTION = 0.2;

type ReminderText = Pick<HealthReminder, 'title' | 'message' | 'signs' | 'vetAdvice'>;
type TextValues = { dogName: string; value: number; usualValue: number; changePct: number };

/** "45 min", "12 h" or "16 h 48 min". */
export function formatMinutes(minutes: number): string {
  const hourCount = Math.floor(Math.round(minutes) / 60);
  const minuteCount = Math.round(minutes) % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

const TEXT_BUILDERS: Record<ReminderMetric, (values: TextValues) => ReminderText> = {
  rest: ({ dogName, value, usualValue, changePct }) => ({
    title: `${dogName} rested more than usual`,
    message: `Rest averaged ${formatMinutes(value)} a day for two days, ${changePct}% above the usual ${formatMinutes(usualValue)}.`,
    signs: [
      'Eating or drinking more or less than usual',
      'Vomiting or diarrhea',
      'Stiffness, or being slow to get up',
      'Little interest in walks, play or people',
    ],
    vetAdvice: `Call your vet if this lasts another day or you see any of these signs. Go right away if ${dogName} collapses, struggles to breathe, or has pale gums or a swollen belly.`,
  }),
  activity: ({ dogName, value, usualValue, changePct }) => ({
    title: `${dogName} was much less active than usual`,
    message: `Active time fell to ${formatMinutes(value)} for a day, ${changePct}% below the usual ${formatMinutes(usualValue)}.`,
    signs: [
      'Limping, or flinching when touched',
      'Skipping meals',
      'Vomiting or diarrhea',
      'Coughing, or panting at rest',
    ],
    vetAdvice: `Bad weather or a missed walk can explain one quiet day. Call your vet if it continues or you see any of these signs. Go right away if ${dogName} can't stand, struggles to breathe or may have eaten something harmful.`,
  }),
  activityTrend: ({ dogName, value, usualValue, changePct }) => ({
    title: `${dogName} slowed down for three days`,
    message: `Active time averaged ${formatMinutes(value)} a day, ${changePct}% below the usual ${formatMinutes(usualValue)}.`,
    signs: [
      'Tiring early or lagging behind on walks',
      'Stiffness after rest',
      'A change in appetite, thirst or weight',
    ],
    vetAdvice:
      "Book a check-up if you see any of these signs, or if this lasts a week and the weather or a new routine doesn't explain it.",
  }),
  nightInterruptions: ({ dogName, value, usualValue }) => ({
    title: `${dogName} had three restless nights`,
    message: `Rest was interrupted about ${Math.round(value)} times a night between 10 PM and 6 AM. The usual is ${Number(usualValue.toFixed(1))}.`,
    signs: [
      'Scratching, licking or shaking the head',
      'Drinking more, or asking to go out at night',
      'Pacing, panting or trouble getting comfortable',
      'Seeming confused in familiar places',
    ],
    vetAdvice: `Call your vet if this lasts a week or you see any of these signs. Go right away if ${dogName} retches with nothing coming up, has a swollen belly or can't pee.`,
  }),
  mobility: ({ dogName, value, usualValue, changePct }) => ({
    title: `${dogName} ran and jumped much less`,
    message: `Running and jumping averaged ${formatMinutes(value)} a day for two days, ${changePct}% below the usual ${formatMinutes(usualValue)}, while walking continued. This can be a sign of an injury.`,
    signs: [
      'Limping, or holding up a paw',
      'Avoiding stairs, the sofa or the car',
      'Licking one spot, swelling, or a cut pad or torn nail',
    ],
    vetAdvice: `Keep exercise gentle, and call your vet if a limp lasts more than a day. Go right away if ${dogName} can't put weight on a leg, drags one or cries in pain. Don't give painkillers meant for people.`,
  }),
};

export function buildReminderText(
  { metric, evidence }: { metric: ReminderMetric; evidence: ReminderEvidence },
  dogName: string,
): ReminderText {
  const { value, wearMinutes } = computeMeans(evidence.days, ['value', 'wearMinutes']);
  const { value: usualValue, wearMinutes: usualWearMinutes } = evidence.baseline;
  const changePct = Math.round((Math.abs(value - usualValue) / usualValue) * 100);
  const text = TEXT_BUILDERS[metric]({ dogName, value, usualValue, changePct });
  const isWearUsual =
    wearMinutes >= scaleValue(usualWearMinutes, 1 - WEAR_MENTION_FRACTION) &&
    wearMinutes <= scaleValue(usualWearMinutes, 1 + WEAR_MENTION_FRACTION);
  if (isWearUsual) return text;
  return {
    ...text,
    message: `${text.message} The collar was worn ${formatMinutes(wearMinutes)} a day instead of the usual ${formatMinutes(usualWearMinutes)}, which affects these figures.`,
  };
}
