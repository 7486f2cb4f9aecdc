import { getFixTopic } from '@roamwell/contracts/topics';

import { useHouseholdEvents } from '@/src/features/household/hooks/useHouseholdEvents';
import { useLiveTopics } from '@/src/hooks/useLiveTopics';

import { cacheDogStatus } from '../api/dogCache';
import { useDogSelection } from './useDogs';

export function useCollarIds(): string[] {
  return useDogSelection((dogs) => dogs.flatMap(({ collarId }) => collarId ?? []));
}

/** Applies live status messages to the cached dogs. */
export function useDogUpdates(): void {
  useLiveTopics(useCollarIds(), getFixTopic, ({ dogId, status }) => cacheDogStatus(dogId, status));
  useHouseholdEvents((event) => {
    if (event.type === 'dogStatus') cacheDogStatus(event.dogId, event.status);
  });
}
