import {
  type Activity,
  type ActivityRange,
  RANGE_DAY_COUNTS,
} from '@roamwell/contracts/healthActivity';
import { addDays, type DateRange } from '@roamwell/domain/health';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useToday } from '@/src/features/household/hooks/useToday';

import { useActivity, useActivityPrefetch } from './useActivity';

export type Period = DateRange & {
  range: ActivityRange;
  query: UseQueryResult<Activity>;
  isToday: boolean;
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  selectRange: (range: ActivityRange) => void;
  /** Shows the `range` that ends on `endDate`, or today when that is omitted or later. */
  selectPeriod: (range: ActivityRange, endDate?: string) => void;
};

/** The charted period. Each range keeps its page, so that Week returns from an opened day. */
export function usePeriod(dog: DogRecord): Period {
  const today = useToday(dog.householdId);
  const [range, selectRange] = useState<ActivityRange>('week');
  const [endDates, setEndDates] = useState<Partial<Record<ActivityRange, string>>>({});
  const query = useActivity(dog.id, range, endDates[range]);
  useActivityPrefetch(dog.id);

  // Offline, the stored current period can end before today.
  const loadedEndDate = query.isPlaceholderData ? undefined : query.data?.endDate;
  const endDate = loadedEndDate ?? endDates[range] ?? today;
  const startDate = addDays(endDate, 1 - RANGE_DAY_COUNTS[range]);
  return {
    range,
    startDate,
    endDate,
    query,
    isToday: startDate === today,
    hasPreviousPage: (query.data?.firstDate ?? startDate) < startDate,
    hasNextPage: endDates[range] !== undefined,
    selectRange,
    selectPeriod(newRange, newEndDate = today) {
      selectRange(newRange);
      setEndDates({ ...endDates, [newRange]: newEndDate < today ? newEndDate : undefined });
    },
  };
}
