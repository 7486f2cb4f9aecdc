import type { Position } from '@roamwell/domain/geometry';
import {
  getForegroundPermissionsAsync,
  type PermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useFocusEffect } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';

import { showToast } from '@/src/components/feedback/Toasts';
import { i18n } from '@/src/i18n';

import { watchCoordinates } from '../services/watchCoordinates';

const FIRST_READING_TIMEOUT_MS = 15_000;

type PhonePosition = Position & { accuracyM: number };

const usePositionStore = create<{ position: PhonePosition | null }>(() => ({ position: null }));

// All consumers share one watch, which runs while there is a consumer and permission.
let consumerCount = 0;
let stopWatch: (() => void) | undefined;

function startWatch(): void {
  if (stopWatch || consumerCount === 0) return;
  stopWatch = watchCoordinates((coordinates) => {
    const position = coordinates && {
      lat: coordinates.latitude,
      lng: coordinates.longitude,
      accuracyM: coordinates.accuracy ?? 0,
    };
    usePositionStore.setState({ position });
  });
}

function resetWatch(): void {
  stopWatch?.();
  stopWatch = undefined;
  usePositionStore.setState({ position: null });
}

function removeConsumer(): void {
  if (--consumerCount === 0) resetWatch();
}

/** The call fails in a browser without the Permissions API, which counts as a denial. */
function checkPermission(response: Promise<PermissionResponse>): Promise<boolean> {
  return response.then(({ status }) => status === 'granted').catch(() => false);
}

function addConsumer(): () => void {
  consumerCount++;
  void checkPermission(getForegroundPermissionsAsync()).then((isGranted) => {
    if (isGranted) startWatch();
  });
  return removeConsumer;
}

/** The phone's position while the calling screen is in focus. It never asks for permission. */
export function usePhonePosition(): PhonePosition | null {
  useFocusEffect(addConsumer);
  return usePositionStore(({ position }) => position);
}

function readFirstPosition(): Promise<PhonePosition | null> {
  consumerCount++;
  // A watch that has failed does not recover by itself.
  resetWatch();
  return new Promise<PhonePosition | null>((resolve) => {
    const timer = setTimeout(finishReading, FIRST_READING_TIMEOUT_MS);
    const unsubscribe = usePositionStore.subscribe(finishReading);
    function finishReading(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(usePositionStore.getState().position);
    }
    startWatch();
  }).finally(removeConsumer);
}

/** Asks for permission, so call it only on a tap. On failure it tells the user and returns null. */
export async function requestPhonePosition(): Promise<PhonePosition | null> {
  const isGranted = await checkPermission(requestForegroundPermissionsAsync());
  const position =
    isGranted && (usePositionStore.getState().position ?? (await readFirstPosition()));
  if (position) return position;

  const cause = isGranted ? 'unavailable' : 'denied';
  const settingsAction = {
    label: i18n.t('liveMap:location.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  showToast({
    tone: 'neutral',
    icon: 'navigate-outline',
    title: i18n.t(`liveMap:location.${cause}Title`),
    message: i18n.t(`liveMap:location.${cause}Message`),
    action: isGranted || Platform.OS === 'web' ? undefined : settingsAction,
  });
  return null;
}
