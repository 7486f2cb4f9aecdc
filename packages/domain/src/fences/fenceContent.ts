import type { FenceContent } from '@roamwell/contracts/fences';

export function isSameFenceContent(first: FenceContent, second: FenceContent): boolean {
  return (
    first.name === second.name &&
    first.type === second.type &&
    first.parentId === second.parentId &&
    first.enabled === second.enabled &&
    first.polygon.length === second.polygon.length &&
    first.polygon.every(
      (vertex, index) =>
        vertex[0] === second.polygon[index][0] && vertex[1] === second.polygon[index][1],
    )
  );
}
