import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from './secureStorage';

export type Credentials = { token: string; userId: string };
type SessionState = { credentials: Credentials | null };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ credentials: null }), {
    name: 'roamwell.session',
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

/** Calls `listener` when a user's session ends. Each store of user data resets itself here. */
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
