import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StorageValue } from 'zustand/middleware';

import { secureStorage } from './secureStorage';

export type Credentials = { token: string; userId: string };
type SessionState = {
  credentials: Credentials | null;
  /** Set when the API's refusal of this token ended the last session. */
  refusedToken?: string;
};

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
  useSessionStore.setState({ credentials, refusedToken: undefined });
}

export function endSession(): void {
  useSessionStore.setState({ credentials: null, refusedToken: undefined });
}

/** Ends the session of a `token` that the API refused, unless another session has replaced it. */
export function expireSession(token: string): void {
  // Browser tabs share the stored session, and an e-mailed link replaces it from a new tab.
  // Rehydration from localStorage is synchronous.
  if (Platform.OS === 'web') void useSessionStore.persist.rehydrate();
  if (useSessionStore.getState().credentials?.token === token)
    useSessionStore.setState({ credentials: null, refusedToken: token });
}

/** A refusal can reach one tab before the session that another tab has stored in its place. */
function reconcileTabSessions({ key, newValue }: StorageEvent): void {
  if (key !== SESSION_STORAGE_KEY || !newValue) return;
  const storedState = (JSON.parse(newValue) as StorageValue<SessionState>).state;
  const { credentials, refusedToken } = useSessionStore.getState();
  if (!credentials && refusedToken && storedState.credentials)
    void useSessionStore.persist.rehydrate();
  else if (
    credentials &&
    storedState.refusedToken &&
    storedState.refusedToken !== credentials.token
  )
    startSession(credentials);
}

if (Platform.OS === 'web') window.addEventListener('storage', reconcileTabSessions);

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
