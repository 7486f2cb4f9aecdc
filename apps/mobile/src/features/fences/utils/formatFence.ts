import type { FenceType } from '@roamwell/contracts/fences';
import { MAX_FENCE_ACRES, MIN_FENCE_ACRES } from '@roamwell/domain/fences';

import { i18n } from '@/src/i18n';
import { formatNumber } from '@/src/utils/formatUnits';

/** An area outside the limits is rounded away from them, so that it never reads as valid. */
function roundAcres(areaAcres: number): number {
  if (areaAcres < MIN_FENCE_ACRES) return Math.floor(areaAcres * 100) / 100;
  if (areaAcres > MAX_FENCE_ACRES) return Math.ceil(areaAcres);
  return Number(areaAcres.toFixed(areaAcres < 100 ? 2 : 0));
}

export function formatAcres(areaAcres: number): string {
  const count = roundAcres(areaAcres);
  return i18n.t('fences:acres', { count, value: formatNumber(count, 2) });
}

export function formatFenceSummary({
  type,
  areaAcres,
}: {
  type: FenceType;
  areaAcres: number;
}): string {
  return i18n.t('fences:summary', {
    type: i18n.t(`fences:types.${type}`),
    area: formatAcres(areaAcres),
  });
}

/** The first numbered name that none of `fences` has. */
export function getDefaultName(type: FenceType, fences: { name: string }[]): string {
  const usedNames = new Set(fences.map(({ name }) => name));
  for (let number = 1; ; number++) {
    const name = i18n.t(`fences:editor.defaultNames.${type}`, { number });
    if (!usedNames.has(name)) return name;
  }
}
