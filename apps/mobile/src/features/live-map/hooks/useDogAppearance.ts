import type { Dog } from '@roamwell/contracts/dogs';
import { useSyncExternalStore } from 'react';

import { useIsOffline } from '@/src/services/connectivity';
import { getServerNowMs } from '@/src/services/serverClock';

import { type DogAppearance, getDogAppearance } from '../utils/dogAppearance';

const CHECK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A cached status ages, so this checks every second, and re-renders only for a different result. */
export function useDogAppearance(dog: Dog): DogAppearance {
  const isPhoneOffline = useIsOffline();
  // Snapshots are compared by identity, which equal strings share.
  const snapshot = useSyncExternalStore(subscribeToClock, () =>
    JSON.stringify(getDogAppearance(dog, getServerNowMs(), isPhoneOffline)),
  );
  return JSON.parse(snapshot) as DogAppearance;
}
