import { create } from 'zustand';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { onSessionEnd } from '@/src/services/session';

/**
 * `overview` keeps every dog in view, `follow` centers the selected dog, `phone` keeps that dog and
 * the phone in view, and `manual` leaves the camera to the user.
 */
export type CameraMode = 'overview' | 'follow' | 'phone' | 'manual';
export type MapFocus = { dogId: string | undefined; cameraMode: CameraMode };

const DEFAULT_FOCUS: MapFocus = { dogId: undefined, cameraMode: 'overview' };

const useMapFocusStore = create<{ householdId: string | null; focus: MapFocus }>(() => ({
  householdId: null,
  focus: DEFAULT_FOCUS,
}));

/** Each call frames the map again, also with an equal `focus`. */
export function setMapFocus(householdId: string, focus: MapFocus): void {
  useMapFocusStore.setState({ householdId, focus });
}

export function useMapFocus(): MapFocus {
  const { id } = useHousehold();
  return useMapFocusStore(({ householdId, focus }) => (householdId === id ? focus : DEFAULT_FOCUS));
}

onSessionEnd(() => useMapFocusStore.setState(useMapFocusStore.getInitialState()));
