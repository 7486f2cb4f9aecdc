import { randomUUID } from 'expo-crypto';

import { useSessionStore } from '@/src/services/session';

import { uploadEdit } from '../api/uploadEdit';
import type { LocalFence } from '../utils/mergeFences';
import { createOutbox } from './createOutbox';
import { appendEdit, computeChecksum, type FenceEdit, requeueEdit } from './fenceEdits';

export const fenceOutbox = createOutbox(uploadEdit);

function selectSignedInUser(): void {
  fenceOutbox.selectUser(useSessionStore.getState().credentials?.userId);
}

selectSignedInUser();
useSessionStore.subscribe(selectSignedInUser);

type FenceChange = Pick<FenceEdit, 'fenceId' | 'householdId' | 'draft'>;

function createEdit(change: FenceChange, originalFence: LocalFence | undefined): FenceEdit {
  return {
    ...change,
    id: randomUUID(),
    baseVersion: originalFence?.storedFence?.version ?? null,
    ancestorChecksums: originalFence ? [computeChecksum(originalFence)] : [],
    parentIds: [originalFence?.parentId, change.draft?.content.parentId].flatMap((id) => id ?? []),
    failure: null,
  };
}

/** `originalFence` is the fence as the editor opened it, so that later changes are conflicts. */
export function saveFence(change: FenceChange, originalFence?: LocalFence): Promise<void> {
  return fenceOutbox.updateEdits((edits) => appendEdit(edits, createEdit(change, originalFence)));
}

/** The server deletes stored children itself; a child with a draft needs its own deletion. */
export function deleteFence(fence: LocalFence, children: LocalFence[]): Promise<void> {
  const deletions = [...children.filter(({ edit }) => edit), fence].map((target) =>
    createEdit({ fenceId: target.id, householdId: target.householdId, draft: null }, target),
  );
  return fenceOutbox.updateEdits((edits) => deletions.reduce(appendEdit, edits));
}

export function retryFailedEdit(fenceId: string): Promise<void> {
  return fenceOutbox.updateEdits((edits) => requeueEdit(edits, fenceId, randomUUID()));
}

export function discardFailedEdit(fenceId: string): Promise<void> {
  return fenceOutbox.updateEdits((edits) =>
    edits.filter((edit) => edit.fenceId !== fenceId || !edit.failure),
  );
}

/** The end of a session does not do this, so that edits outlive one that the server revoked. */
export function discardAllEdits(): Promise<void> {
  return fenceOutbox.updateEdits(() => []);
}

export function retryStorageWrite(): Promise<void> {
  return fenceOutbox.updateEdits((edits) => edits);
}
