import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/src/services/session';

import { parseLinkHref } from '../utils/parseLinkHref';

let pendingHref: string | null = null;

export function clearPendingLink(): void {
  pendingHref = null;
}

/** Remembers a link that is opened while signed out, since the route guard drops it. */
export function useLinkCapture(isSessionRestored: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (url && isSessionRestored && !useSessionStore.getState().credentials) {
      pendingHref = parseLinkHref(url) ?? pendingHref;
    }
  }, [url, isSessionRestored]);
}

/** Opens the remembered link once the signed-in navigator is mounted. */
export function usePendingLink(isNavigatorMounted: boolean): void {
  useEffect(() => {
    if (!isNavigatorMounted || !pendingHref) return;
    router.navigate(pendingHref);
    clearPendingLink();
  }, [isNavigatorMounted]);
}
