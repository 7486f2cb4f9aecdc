import { formatNumber } from '@/src/utils/formatUnits';

import { formatHoursMinutes, formatMinuteCount } from './formatHealth';

/** The figures that summarize a day. `name` is a key of the `totals` strings. */
export const DAILY_TOTALS = [
  {
    name: 'active',
    field: 'activeMinutes',
    formatValue: formatMinuteCount,
    icon: 'flame-outline',
    tone: 'accent',
  },
  {
    name: 'rest',
    field: 'restMinutes',
    formatValue: formatHoursMinutes,
    icon: 'moon-outline',
    tone: 'rest',
  },
  {
    name: 'steps',
    field: 'steps',
    formatValue: formatNumber,
    icon: 'paw-outline',
    tone: 'primary',
  },
  {
    name: 'wear',
    field: 'wearMinutes',
    formatValue: formatHoursMinutes,
    icon: 'time-outline',
    tone: 'neutral',
  },
] as const;
