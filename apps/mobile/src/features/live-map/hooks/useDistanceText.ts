import type { PositionFix } from '@roamwell/contracts/tracking';
import { computeBearingDeg, computeDistanceM } from '@roamwell/domain/geometry';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/features/household/hooks/useAccount';
import { formatDistance } from '@/src/utils/formatUnits';

import { usePhonePosition } from './usePhonePosition';

const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
const MAX_NEARBY_UNCERTAINTY_M = 50;

/** The way from the phone to the dog in words, which need no map tiles. */
export function useDistanceText(fix: PositionFix): string | null {
  const { t } = useTranslation('liveMap');
  const { units } = useAccount().user;
  const phonePosition = usePhonePosition();
  if (!phonePosition) return null;

  const distanceM = computeDistanceM(phonePosition, fix);
  const uncertaintyM = Math.hypot(phonePosition.accuracyM, fix.accuracyM);
  // Within the uncertainty a direction is noise, and a coarse position cannot tell "near" either.
  const hasDirection = distanceM > uncertaintyM;
  if (!hasDirection && uncertaintyM > MAX_NEARBY_UNCERTAINTY_M) return null;

  const sectorIndex = Math.round(
    ((computeBearingDeg(phonePosition, fix) + 360) / 360) * DIRECTIONS.length,
  );
  const direction = t(`directions.${DIRECTIONS[sectorIndex % DIRECTIONS.length]}`);
  return hasDirection
    ? t('distance.away', { distance: formatDistance(distanceM, units), direction })
    : t('distance.nearby');
}
