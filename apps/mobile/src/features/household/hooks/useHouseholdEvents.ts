import { getHouseholdTopic, type HouseholdEvent } from '@roamwell/contracts/topics';

import { useLiveTopics } from '@/src/hooks/useLiveTopics';

import { useAccount } from './useAccount';

/** Delivers the events of all of the user's households. */
export function useHouseholdEvents(
  handler: (event: HouseholdEvent, householdId: string) => void,
): void {
  const { households } = useAccount();
  useLiveTopics(
    households.map(({ id }) => id),
    getHouseholdTopic,
    handler,
  );
}
