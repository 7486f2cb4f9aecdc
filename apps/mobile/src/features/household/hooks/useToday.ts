import { DateTime } from 'luxon';

import { useServerNow } from '@/src/hooks/useServerNow';

import { useHousehold } from './useAccount';

const TICK_INTERVAL_MS = 60_000;

/** The household's current date, as `YYYY-MM-DD`. */
export function useToday(householdId?: string): string {
  const { timeZone } = useHousehold(householdId);
  return DateTime.fromMillis(useServerNow(TICK_INTERVAL_MS), { zone: timeZone }).toISODate()!;
}
