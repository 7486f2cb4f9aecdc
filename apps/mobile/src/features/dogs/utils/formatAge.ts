import { DateTime } from 'luxon';

import { i18n } from '@/src/i18n';
import { getServerNowMs } from '@/src/services/serverClock';

/** Weeks below 3 months, months below 2 years, then years; rounded down. */
export function formatAge(birthDate: string, timeZone: string): string {
  const birth = DateTime.fromISO(birthDate, { zone: timeZone });
  const now = DateTime.fromMillis(getServerNowMs(), { zone: timeZone });
  const monthCount = Math.floor(now.diff(birth, 'months').months);
  if (monthCount >= 24) return i18n.t('dogs:age.years', { count: Math.floor(monthCount / 12) });
  if (monthCount >= 3) return i18n.t('dogs:age.months', { count: monthCount });
  return i18n.t('dogs:age.weeks', {
    count: Math.max(0, Math.floor(now.diff(birth, 'weeks').weeks)),
  });
}
