import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useSessionStore } from '@/src/services/session';

import { parseLinkHref } from '../utils/parseLinkHref';

const usePendingLinkStore = create<{ href: string | null }>(() => ({ href: null }));

export function usePendingHref(): string | null {
  return usePendingLinkStore().href;
}

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ href: null });
}

/** Remembers a link that is opened while signed out, since the route guard drops it. */
export function useLinkCapture(isSessionRestored: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (url && isSessionRestored && !useSessionStore.getState().credentials) {
      usePendingLinkStore.setState(({ href }) => ({ href: parseLinkHref(url) ?? href }));
    }
  }, [url, isSessionRestored]);
}

/** Opens the remembered link once the signed-in navigator is mounted. */
export function usePendingLink(isNavigatorMounted: boolean): void {
  useEffect(() => {
    const { href } = usePendingLinkStore.getState();
    if (!isNavigatorMounted || !href) return;
    router.navigate(href);
    clearPendingLink();
  }, [isNavigatorMounted]);
}
