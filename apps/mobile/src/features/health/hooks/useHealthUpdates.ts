import { useHouseholdEvents } from '@/src/features/household/hooks/useHouseholdEvents';
import { invalidateResource } from '@/src/services/queryClient';

/** Refetches the charts when the daily job or another phone changes a health record. */
export function useHealthUpdates(): void {
  useHouseholdEvents((event) => {
    if (event.type === 'recordsChanged' && event.resource === 'health')
      void invalidateResource('activity');
  });
}
