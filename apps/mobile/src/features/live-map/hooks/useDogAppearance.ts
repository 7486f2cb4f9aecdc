import type { Dog } from '@roamwell/contracts/dogs';
import { useSyncExternalStore } from 'react';

import { getServerNowMs } from '@/src/services/serverClock';

import { type DogAppearance, getDogAppearance } from '../utils/dogAppearance';
import { useStatusFreshness } from './useStatusFreshness';

const CHECK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A cached status ages, so this checks every second, and re-renders only for a different result. */
export function useDogAppearance(dog: Dog): DogAppearance {
  const freshness = useStatusFreshness(dog.householdId);
  // Snapshots are compared by identity, which equal strings share.
  const snapshot = useSyncExternalStore(subscribeToClock, () =>
    JSON.stringify(getDogAppearance(dog, getServerNowMs(), freshness)),
  );
  return JSON.parse(snapshot) as DogAppearance;
}
