import type { Alert } from '@roamwell/contracts/alerts';
import type { Household } from '@roamwell/contracts/households';
import { DateTime } from 'luxon';

import { i18n } from '@/src/i18n';

type AlertSection = { key: string; title: string; data: Alert[] };

function formatDayTitle(day: DateTime, nowMs: number): string {
  const now = DateTime.fromMillis(nowMs, { zone: day.zone });
  if (day.hasSame(now, 'day')) return i18n.t('today', { ns: 'alerts' });
  if (day.hasSame(now.minus({ days: 1 }), 'day')) return i18n.t('yesterday', { ns: 'alerts' });
  return day.toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
}

/** Groups `alerts` by the date in each one's own household, newest date first. */
export function groupAlertsByDay(
  alerts: Alert[],
  households: Household[],
  nowMs: number,
): AlertSection[] {
  const sections = new Map<string, AlertSection>();
  for (const alert of alerts) {
    const zone = households.find(({ id }) => id === alert.householdId)?.timeZone;
    const day = DateTime.fromISO(alert.ts, { zone });
    const key = day.toFormat('yyyy-MM-dd');
    const section = sections.get(key) ?? { key, title: formatDayTitle(day, nowMs), data: [] };
    section.data.push(alert);
    sections.set(key, section);
  }
  return [...sections.values()].sort((first, second) => (first.key < second.key ? 1 : -1));
}
