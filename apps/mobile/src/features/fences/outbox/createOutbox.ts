import { createStore, type StoreApi } from 'zustand';

import {
  completeEdit,
  type EditFailure,
  failEdit,
  type FenceEdit,
  findNextEdit,
} from './fenceEdits';
import { loadEdits, storeEdits } from './outboxStorage';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** `storedVersion` is null after a deletion. */
export type UploadResult = { storedVersion: number | null } | { failure: EditFailure };

/** Rejects when a later attempt can succeed. `signal` aborts when the user changes. */
type EditUploader = (edit: FenceEdit, signal: AbortSignal) => Promise<UploadResult>;

export type OutboxState = {
  edits: FenceEdit[];
  isRestored: boolean;
  /** True when the last write failed, so that a restart would lose `edits`. */
  hasStorageError: boolean;
};

type Outbox = {
  store: StoreApi<OutboxState>;
  /** Resolves once the storage write has finished or failed. */
  updateEdits: (update: (edits: FenceEdit[]) => FenceEdit[]) => Promise<void>;
  /** Uploads the queued edits in order, one at a time, without waiting for the retry delay. */
  flushEdits: () => Promise<void>;
  /** Loads the edits of `userId`. Those of the previous user stop uploading, and stay in storage. */
  selectUser: (userId: string | undefined) => void;
};

type OutboxSession = {
  userId: string;
  controller: AbortController;
  restoration: Promise<void>;
  isFlushing: boolean;
  retryDelayMs: number;
};

export function createOutbox(uploadEdit: EditUploader): Outbox {
  const store = createStore<OutboxState>(() => ({
    edits: [],
    isRestored: false,
    hasStorageError: false,
  }));
  let currentSession: OutboxSession | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSession(userId: string): OutboxSession {
    const controller = new AbortController();
    const restoration = loadEdits(userId)
      // An unreadable value must not block new edits.
      .catch(() => [])
      .then((edits) => {
        if (!controller.signal.aborted) store.setState({ edits, isRestored: true });
      });
    return { userId, controller, restoration, isFlushing: false, retryDelayMs: MIN_RETRY_DELAY_MS };
  }

  async function writeEdits(session: OutboxSession, edits: FenceEdit[]): Promise<void> {
    store.setState({ edits });
    const hasStorageError = await storeEdits(session.userId, edits).then(
      () => false,
      () => store.getState().edits.length > 0,
    );
    if (session === currentSession) store.setState({ hasStorageError });
  }

  async function flushEdits(): Promise<void> {
    const session = currentSession;
    await session?.restoration;
    if (!session || session !== currentSession || session.isFlushing) return;
    clearTimeout(retryTimer);
    session.isFlushing = true;
    const { signal } = session.controller;

    // An edit that keeps timing out must not block those of unrelated fences.
    const deferredEditIds = new Set<string>();
    while (true) {
      const edit = findNextEdit(store.getState().edits, deferredEditIds);
      if (!edit) break;
      const result = await uploadEdit(edit, signal).catch(() => null);
      if (signal.aborted) return;
      if (!result) {
        deferredEditIds.add(edit.id);
        continue;
      }
      const { edits } = store.getState();
      await writeEdits(
        session,
        'failure' in result
          ? failEdit(edits, edit, result.failure)
          : completeEdit(edits, edit, result.storedVersion),
      );
      if (signal.aborted) return;
    }

    session.isFlushing = false;
    if (deferredEditIds.size === 0) {
      session.retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(flushEdits, session.retryDelayMs);
    session.retryDelayMs = Math.min(session.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return {
    store,
    flushEdits,
    async updateEdits(update) {
      const session = currentSession;
      await session?.restoration;
      if (!session || session !== currentSession) return;
      await writeEdits(session, update(store.getState().edits));
      void flushEdits();
    },
    selectUser(userId) {
      if (userId === currentSession?.userId) return;
      currentSession?.controller.abort();
      clearTimeout(retryTimer);
      store.setState(store.getInitialState());
      currentSession = userId ? openSession(userId) : undefined;
    },
  };
}
