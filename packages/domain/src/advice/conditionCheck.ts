import { EXCLUDED_DAY_COUNT } from '../health/baseline';
import { computeMeans } from '../health/means';
import { formatMinutes } from '../health/reminderText';
import { MIN_WEAR_FRACTION } from '../health/rules';
import type { DogData } from './dogData';
import { escapeMarkdown, formatList, joinBlocks } from './formatting';

type Summary = DogData['summary'];

function describeChange(minutes: number, usualMinutes: number): string {
  const [value, usualValue] = [minutes, usualMinutes].map(formatMinutes);
  if (usualMinutes === 0) return `${value} a day, against the usual ${usualValue}.`;
  const changePct = Math.round((100 * (minutes - usualMinutes)) / usualMinutes);
  if (changePct === 0) return `${value} a day, the same as usual.`;
  return `${value} a day, ${Math.abs(changePct)}% ${changePct > 0 ? 'above' : 'below'} the usual ${usualValue}.`;
}

function describeRecentDays(summary: Summary): string {
  const { baseline, validDayCount, requiredDayCount, openReminders } = summary;
  if (!baseline) {
    return `**Collecting baseline:** ${validDayCount} of ${requiredDayCount} days. There isn't enough to compare yet. A day counts once the collar has been worn for ten hours.`;
  }
  const recentDays = summary.days.slice(-EXCLUDED_DAY_COUNT).filter(({ isValid }) => isValid);
  if (recentDays.length === 0) {
    return '**Not enough recent data.** The collar recorded too little in the last two days to compare. Check that it is charged and worn.';
  }
  const { activeMinutes, restMinutes } = computeMeans(recentDays, ['activeMinutes', 'restMinutes']);
  const usualWearMinutes = baseline.activeMinutes + baseline.restMinutes;
  const isWearLow = activeMinutes + restMinutes < usualWearMinutes * MIN_WEAR_FRACTION;
  return joinBlocks(
    openReminders.length > 0
      ? '**Something has changed.**'
      : !isWearLow && '**No change is large enough for a health reminder.**',
    isWearLow && '**The collar was worn less than usual,** so these figures may be too low.',
    recentDays.length === EXCLUDED_DAY_COUNT
      ? 'Over the last two days:'
      : 'Only one of the last two days has enough data:',
    formatList(
      `**Active:** ${describeChange(activeMinutes, baseline.activeMinutes)}`,
      `**Rest:** ${describeChange(restMinutes, baseline.restMinutes)}`,
    ),
  );
}

export function buildConditionCheck({ profile, summary }: DogData): string {
  return joinBlocks(
    `## Condition check for ${escapeMarkdown(profile.name)}`,
    describeRecentDays(summary),
    ...summary.openReminders.flatMap(({ title, message, signs, vetAdvice }) => [
      `### ${escapeMarkdown(title)}`,
      `${message} Look out for:`,
      formatList(...signs),
      escapeMarkdown(vetAdvice),
    ]),
    "The collar only measures movement, so it can't rule out illness. Keep an eye on appetite, thirst and mood too.",
  );
}
