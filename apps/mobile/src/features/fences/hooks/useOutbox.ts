import { useStore } from 'zustand';

import type { OutboxState } from '../outbox/createOutbox';
import { fenceOutbox } from '../outbox/fenceOutbox';

export function useOutbox<Selection>(select: (state: OutboxState) => Selection): Selection {
  return useStore(fenceOutbox.store, select);
}

/** The number of fences, in all households, with a change that signing out would discard. */
export function useUnsentEditCount(): number {
  return useOutbox(({ edits }) => new Set(edits.map(({ fenceId }) => fenceId)).size);
}
