import type { LocalFence } from './mergeFences';

export type FenceListItem = { fence: LocalFence; parent: LocalFence | undefined };

function getChangeTimeMs({ storedFence, edit }: LocalFence): number {
  return edit?.draft || !storedFence ? Number.MAX_SAFE_INTEGER : Date.parse(storedFence.updatedAt);
}

/** Children follow their parent. The latest change comes first, so that its sync state is in view. */
export function sortFences(fences: LocalFence[]): FenceListItem[] {
  const fencesById = new Map<string | null, LocalFence>(fences.map((fence) => [fence.id, fence]));
  const childrenByRoot = new Map<LocalFence, LocalFence[]>();
  const newestFirst = [...fences]
    .reverse()
    .sort((first, second) => getChangeTimeMs(second) - getChangeTimeMs(first));
  for (const fence of newestFirst) {
    const parent = fencesById.get(fence.parentId);
    const root = parent && !parent.parentId ? parent : fence;
    const children = childrenByRoot.get(root) ?? [];
    if (fence !== root) children.push(fence);
    childrenByRoot.set(root, children);
  }
  return [...childrenByRoot].flatMap(([root, children]) =>
    [root, ...children].map((fence) => ({ fence, parent: fence === root ? undefined : root })),
  );
}
