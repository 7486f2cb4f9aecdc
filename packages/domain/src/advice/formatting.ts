import type { Article } from '@roamwell/contracts/articles';

import { formatMinutes } from '../health/reminderText';
import type { DogData } from './dogData';

export function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>#|~]/g, '\\$&');
}

export function joinBlocks(...blocks: (string | false)[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

export function formatList(...items: (string | false)[]): string {
  return items.flatMap((item) => (item ? `- ${item}` : [])).join('\n');
}

export function formatArticleLink({ id, title }: Pick<Article, 'id' | 'title'>): string {
  return `[${title}](/library/${id})`;
}

export function describeAge(ageMonths: number): string {
  if (ageMonths < 2) return 'under 2 months old';
  return ageMonths < 24 ? `${ageMonths} months old` : `${Math.floor(ageMonths / 12)} years old`;
}

export function describeActivity(summary: DogData['summary']): string {
  return summary.baseline
    ? `The collar records ${formatMinutes(summary.baseline.activeMinutes)} of activity on a usual day.`
    : `Average activity is assumed, since the collar has recorded ${summary.validDayCount} of the ${summary.requiredDayCount} days needed.`;
}
