import { useAlertUpdates } from '@/src/features/alerts/hooks/useAlertUpdates';
import { useCommandUpdates } from '@/src/features/commands/hooks/useCommandUpdates';
import { useDogUpdates } from '@/src/features/dogs/hooks/useDogUpdates';
import { useFenceUpdates } from '@/src/features/fences/hooks/useFenceUpdates';
import { useHouseholdEvents } from '@/src/features/household/hooks/useHouseholdEvents';
import { useHouseholdRemoval } from '@/src/features/household/hooks/useHouseholdRemoval';
import { invalidateResource } from '@/src/services/queryClient';

import { useScreenPrefetch } from '../deferred/useScreenPrefetch';

/** Runs each feature's background work for as long as a user is signed in. */
export function LiveUpdates(): null {
  useHouseholdEvents((event) => {
    if (event.type === 'recordsChanged') void invalidateResource(event.resource);
  });
  useHouseholdRemoval();
  useDogUpdates();
  useFenceUpdates();
  useAlertUpdates();
  useCommandUpdates();
  useScreenPrefetch();
  return null;
}
