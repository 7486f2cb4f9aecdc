import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from './secureStorage';

export type Credentials = { token: string; userId: string };
type SessionState = { credentials: Credentials | null };

export const SESSION_STORAGE_KEY = 'roamwell.session';

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ credentials: null }), {
    name: SESSION_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
  }),
);

export function startSession(credentials: Credentials): void {
  useSessionStore.setState({ credentials });
}

export function endSession(): void {
  useSessionStore.setState({ credentials: null });
}

/** Ends the session of a `token` that the API refused, unless another session has replaced it. */
export function expireSession(token: string): void {
  // Browser tabs share the stored session, and an e-mailed link replaces it from a new tab.
  // Rehydration from localStorage is synchronous.
  if (Platform.OS === 'web') void useSessionStore.persist.rehydrate();
  if (useSessionStore.getState().credentials?.token === token) endSession();
}

/**
 * Calls `listener` when a user's session ends. A module resets its in-memory user data here; stored
 * data belongs in `eraseUserData`.
 */
export function onSessionEnd(listener: () => void): void {
  useSessionStore.subscribe(({ credentials }, previous) => {
    if (previous.credentials && previous.credentials.userId !== credentials?.userId) listener();
  });
}

let sessionController = new AbortController();

onSessionEnd(() => {
  sessionController.abort();
  sessionController = new AbortController();
});

/** Aborts when the current session ends. Work that outlives it must discard its result. */
export function getSessionSignal(): AbortSignal {
  return sessionController.signal;
}
