import type { FenceContent } from '@roamwell/contracts/fences';

export type EditFailure =
  | { type: 'refused'; message: string }
  /** `storedVersion` is null when another phone deleted the fence. */
  | { type: 'conflict'; storedVersion: number | null };

/** A create, update or delete that the server has not confirmed. */
export type FenceEdit = {
  id: string;
  fenceId: string;
  householdId: string;
  /** Null for a deletion. */
  draft: { content: FenceContent; areaAcres: number } | null;
  /** The server version that was edited; null when the fence is not known to be stored. */
  baseVersion: number | null;
  /**
   * Checksums of the contents that `draft` derives from. When the server holds one of them at a
   * newer version, that is this phone's own upload with a lost response, and not a conflict.
   */
  ancestorChecksums: number[];
  /** The fence's parents before and after the edit. */
  parentIds: string[];
  /** A failed edit keeps its draft and is skipped until the user resolves it. */
  failure: EditFailure | null;
};

/** 32-bit FNV-1a. */
export function computeChecksum({ name, type, parentId, polygon, enabled }: FenceContent): number {
  const text = JSON.stringify([name, type, parentId, enabled, polygon]);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

function findLatestEdit(edits: FenceEdit[], fenceId: string): FenceEdit | undefined {
  return edits.filter((edit) => edit.fenceId === fenceId).at(-1);
}

function areRelated(first: FenceEdit, second: FenceEdit): boolean {
  return first.parentIds.includes(second.fenceId) || second.parentIds.includes(first.fenceId);
}

/** The first queued edit that is not deferred and has no earlier edit of its fence, parent or child. */
export function findNextEdit(
  edits: FenceEdit[],
  deferredEditIds: Set<string>,
): FenceEdit | undefined {
  const queuedEdits = edits.filter(({ failure }) => !failure);
  return queuedEdits.find(
    (edit, index) =>
      !deferredEditIds.has(edit.id) &&
      !queuedEdits
        .slice(0, index)
        .some(
          (earlierEdit) => earlierEdit.fenceId === edit.fenceId || areRelated(earlierEdit, edit),
        ),
  );
}

/**
 * Coalesces `edit` with the fence's previous edit, unless an edit of its parent or child lies
 * between them: the server checks containment at each step, so those keep their order.
 */
export function appendEdit(edits: FenceEdit[], edit: FenceEdit): FenceEdit[] {
  const previousEdit = findLatestEdit(edits, edit.fenceId);
  if (!previousEdit) return [...edits, edit];

  const mergedEdit = {
    ...edit,
    baseVersion: previousEdit.baseVersion,
    ancestorChecksums: [...previousEdit.ancestorChecksums, ...edit.ancestorChecksums],
    parentIds: [...new Set([...previousEdit.parentIds, ...edit.parentIds])],
  };
  const hasDependentEdit =
    !previousEdit.failure &&
    edits
      .slice(edits.indexOf(previousEdit) + 1)
      .some((laterEdit) => !laterEdit.failure && areRelated(laterEdit, mergedEdit));
  return [...edits.filter((other) => hasDependentEdit || other !== previousEdit), mergedEdit];
}

/** Removes an uploaded edit, and rebases the edits made since on `storedVersion`. */
export function completeEdit(
  edits: FenceEdit[],
  { id, fenceId }: FenceEdit,
  storedVersion: number | null,
): FenceEdit[] {
  return edits
    .filter((edit) => edit.id !== id)
    .map((edit) => (edit.fenceId === fenceId ? { ...edit, baseVersion: storedVersion } : edit));
}

/** Marks an edit as failed, or drops it when a later edit of the fence supersedes its draft. */
export function failEdit(
  edits: FenceEdit[],
  { id, fenceId }: FenceEdit,
  failure: EditFailure,
): FenceEdit[] {
  return findLatestEdit(edits, fenceId)?.id === id
    ? edits.map((edit) => (edit.id === id ? { ...edit, failure } : edit))
    : edits.filter((edit) => edit.id !== id);
}

function replaceFenceId(edit: FenceEdit, oldId: string, newId: string): FenceEdit {
  if (edit.fenceId === oldId) return { ...edit, fenceId: newId };
  if (edit.draft?.content.parentId !== oldId) return edit;
  const content = { ...edit.draft.content, parentId: newId };
  return { ...edit, draft: { ...edit.draft, content }, parentIds: [...edit.parentIds, newId] };
}

/**
 * Queues a failed edit again. After a conflict it overwrites the other phone's version, and a
 * fence that the other phone deleted is created again as `replacementFenceId`.
 */
export function requeueEdit(
  edits: FenceEdit[],
  fenceId: string,
  replacementFenceId: string,
): FenceEdit[] {
  const failedEdit = findLatestEdit(edits, fenceId);
  if (!failedEdit?.failure) return edits;
  const { failure } = failedEdit;
  const baseVersion = failure.type === 'conflict' ? failure.storedVersion : failedEdit.baseVersion;
  const requeuedEdits = [
    ...edits.filter((edit) => edit !== failedEdit),
    { ...failedEdit, baseVersion, failure: null },
  ];
  return failure.type === 'conflict' && baseVersion === null
    ? requeuedEdits.map((edit) => replaceFenceId(edit, fenceId, replacementFenceId))
    : requeuedEdits;
}
