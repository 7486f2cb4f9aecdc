import { useLinkedDog } from '@/src/features/dogs/hooks/useLinkedDog';

import { setMapFocus } from '../stores/useMapFocusStore';

function followDog(dogId: string, householdId: string): void {
  setMapFocus(householdId, { dogId, cameraMode: 'follow' });
}

/** Follows the dog that `/?dogId=` names, in whichever of the user's households it is. */
export function useDogLink(): void {
  useLinkedDog(followDog);
}
