import type { Dog } from '@roamwell/contracts/dogs';

import { useServerNow } from '@/src/hooks/useServerNow';
import { useIsOffline } from '@/src/services/connectivity';

import { type DogAppearance, getDogAppearance } from '../utils/dogAppearance';

/** Re-renders every second, since a cached status ages. */
export function useDogAppearance(dog: Dog): DogAppearance {
  return getDogAppearance(dog, useServerNow(), useIsOffline());
}
