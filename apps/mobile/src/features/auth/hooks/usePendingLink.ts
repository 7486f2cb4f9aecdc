import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '@/src/services/secureStorage';
import { useSessionStore } from '@/src/services/session';

import { parseLinkHref } from '../utils/parseLinkHref';

type PendingLink = { href: string | null };

function getInviteHref({ href }: PendingLink): string | null {
  return href?.startsWith('/join') ? href : null;
}

// An invite is persisted, since a magic link finishes the sign-in in another tab or process.
const usePendingLinkStore = create<PendingLink>()(
  persist((): PendingLink => ({ href: null }), {
    name: 'roamwell.pendingLink',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: (link) => ({ href: getInviteHref(link) }),
    // A link that is captured during hydration is newer than the stored one.
    merge: (storedLink, link) => (link.href ? link : { ...link, ...(storedLink as PendingLink) }),
  }),
);

export function usePendingInviteHref(): string | null {
  return usePendingLinkStore(getInviteHref);
}

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ href: null });
}

/** Stores a link that is opened while signed out, since the route guard drops it. */
export function useLinkCapture(isSessionRestored: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (url && isSessionRestored && !useSessionStore.getState().credentials) {
      usePendingLinkStore.setState(({ href }) => ({ href: parseLinkHref(url) ?? href }));
    }
  }, [url, isSessionRestored]);
}

/** Opens the stored link once the signed-in navigator is mounted. */
export function usePendingLink(isNavigatorMounted: boolean): void {
  useEffect(() => {
    const { href } = usePendingLinkStore.getState();
    if (!isNavigatorMounted || !href) return;
    router.navigate(href);
    clearPendingLink();
  }, [isNavigatorMounted]);
}
