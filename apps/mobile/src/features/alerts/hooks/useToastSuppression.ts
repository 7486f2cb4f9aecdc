import type { AlertKind } from '@roamwell/contracts/alerts';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { suppressToasts } from '../services/alertPresenter';

export const ZONE_ALERT_KINDS: AlertKind[] = ['fenceExit', 'restrictedEntry'];

/** For a focused screen that shows these alerts of the dog itself. `kinds` must be a constant. */
export function useToastSuppression(dogId: string | undefined, kinds: AlertKind[]): void {
  useFocusEffect(
    useCallback(
      () => suppressToasts((alert) => alert.dogId === dogId && kinds.includes(alert.kind)),
      [dogId, kinds],
    ),
  );
}
