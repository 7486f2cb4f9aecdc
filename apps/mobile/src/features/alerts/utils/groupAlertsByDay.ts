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

/**
 * Groups `alerts`, which are newest first, by the day in each one's own household. The title is the
 * key, because "Today" can be two dates for households in different time zones.
 */
export function groupAlertsByDay(
  alerts: Alert[],
  households: Household[],
  nowMs: number,
): AlertSection[] {
  const sections = new Map<string, AlertSection>();
  for (const alert of alerts) {
    const zone = households.find(({ id }) => id === alert.householdId)?.timeZone;
    const day = DateTime.fromISO(alert.ts, { zone });
    const title = formatDayTitle(day, nowMs);
    const section = sections.get(title) ?? { key: title, title, data: [] };
    section.data.push(alert);
    sections.set(title, section);
  }
  return [...sections.values()];
}
