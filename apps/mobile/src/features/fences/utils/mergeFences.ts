import type { Fence, FenceContent } from '@roamwell/contracts/fences';

import type { FenceEdit } from '../outbox/fenceEdits';

/** A fence as this phone knows it: the newest draft in the outbox, or else the server's copy. */
export type LocalFence = FenceContent & {
  id: string;
  householdId: string;
  areaAcres: number;
  storedFence: Fence | undefined;
  edit: FenceEdit | undefined;
  /** True while the deletion of this fence, or of its parent, is queued. */
  isDeleting: boolean;
};

/** `edits` are those of the household that `storedFences` belong to, oldest first. */
export function mergeFences(storedFences: Fence[], edits: FenceEdit[]): LocalFence[] {
  const storedFencesById = new Map(storedFences.map((fence) => [fence.id, fence]));
  const editsByFenceId = new Map(edits.map((edit) => [edit.fenceId, edit]));
  const deletedIds = new Set<string | null>(
    edits.filter(({ draft, failure }) => !draft && !failure).map(({ fenceId }) => fenceId),
  );

  return [...new Set([...storedFencesById.keys(), ...editsByFenceId.keys()])].flatMap((id) => {
    const storedFence = storedFencesById.get(id);
    const edit = editsByFenceId.get(id);
    const source = edit?.draft
      ? { ...edit.draft.content, areaAcres: edit.draft.areaAcres, householdId: edit.householdId }
      : storedFence;
    if (!source) return [];
    const { name, type, parentId, polygon, enabled, areaAcres, householdId } = source;
    const content = { name, type, parentId, polygon, enabled };
    const isDeleting = deletedIds.has(id) || deletedIds.has(parentId);
    return { ...content, id, householdId, areaAcres, storedFence, edit, isDeleting };
  });
}
