import { createStore, type StoreApi } from 'zustand';

import {
  completeEdit,
  type EditFailure,
  failEdit,
  type FenceEdit,
  findNextEdit,
} from './fenceEdits';

const STORAGE_KEY = 'roamwell.fenceOutbox.v1';
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** `storedVersion` is null after a deletion. */
export type UploadResult = { storedVersion: number | null } | { failure: EditFailure };

type OutboxDependencies = {
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  /** Rejects when a later attempt can succeed. `signal` aborts when the outbox is reset. */
  uploadEdit: (edit: FenceEdit, signal: AbortSignal) => Promise<UploadResult>;
};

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
  clearEdits: () => void;
};

export function createOutbox({ storage, uploadEdit }: OutboxDependencies): Outbox {
  const store = createStore<OutboxState>(() => ({
    edits: [],
    isRestored: false,
    hasStorageError: false,
  }));
  let restoration: Promise<void> | undefined;
  let activeFlush: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function restoreEdits(): Promise<void> {
    restoration ??= storage
      .getItem(STORAGE_KEY)
      .then((json) => JSON.parse(json ?? '[]') as FenceEdit[])
      // An unreadable value must not block new edits.
      .catch(() => [])
      .then((edits) => {
        if (!store.getState().isRestored) store.setState({ edits, isRestored: true });
      });
    return restoration;
  }

  async function writeEdits(edits: FenceEdit[]): Promise<void> {
    store.setState({ edits, isRestored: true });
    try {
      if (edits.length > 0) await storage.setItem(STORAGE_KEY, JSON.stringify(edits));
      else await storage.removeItem(STORAGE_KEY);
      store.setState({ hasStorageError: false });
    } catch {
      store.setState({ hasStorageError: store.getState().edits.length > 0 });
    }
  }

  async function flushEdits(): Promise<void> {
    await restoreEdits();
    if (activeFlush) return;
    clearTimeout(retryTimer);
    activeFlush = new AbortController();
    const { signal } = activeFlush;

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
        'failure' in result
          ? failEdit(edits, edit, result.failure)
          : completeEdit(edits, edit, result.storedVersion),
      );
      if (signal.aborted) return;
    }
    activeFlush = undefined;
    if (deferredEditIds.size === 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(flushEdits, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return {
    store,
    flushEdits,
    async updateEdits(update) {
      await restoreEdits();
      await writeEdits(update(store.getState().edits));
      void flushEdits();
    },
    clearEdits() {
      activeFlush?.abort();
      activeFlush = undefined;
      clearTimeout(retryTimer);
      retryDelayMs = MIN_RETRY_DELAY_MS;
      void writeEdits([]);
    },
  };
}
