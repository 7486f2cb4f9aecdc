import { useEffect } from 'react';

import { useHouseholdEvents } from '@/src/features/household/hooks/useHouseholdEvents';
import { useIsOffline } from '@/src/services/connectivity';

import { cacheFenceSyncs } from '../api/fenceCache';
import { fenceOutbox } from '../outbox/fenceOutbox';
import { useOutbox } from './useOutbox';

/** Applies collar acknowledgements, and replays the outbox once loaded and on reconnection. */
export function useFenceUpdates(): void {
  useHouseholdEvents((event, householdId) => {
    if (event.type === 'fenceSync') cacheFenceSyncs(householdId, event.fences);
  });
  const isOffline = useIsOffline();
  const isRestored = useOutbox((state) => state.isRestored);
  useEffect(() => {
    if (isRestored) void fenceOutbox.flushEdits();
  }, [isOffline, isRestored]);
}
