import type { Units } from '@roamwell/contracts/accounts';
import { KILOGRAMS_PER_POUND } from '@roamwell/contracts/dogs';

import { i18n } from '@/src/i18n';

export const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const numberFormats = [0, 1, 2].map(
  (maximumFractionDigits) => new Intl.NumberFormat(undefined, { maximumFractionDigits }),
);

export function formatNumber(value: number, maxFractionDigits: 0 | 1 | 2 = 0): string {
  return numberFormats[maxFractionDigits].format(value);
}

export function formatDistance(distanceM: number, units: Units): string {
  if (units === 'metric') {
    return distanceM < 1000
      ? i18n.t('units.meters', { value: formatNumber(distanceM) })
      : i18n.t('units.kilometers', { value: formatNumber(distanceM / 1000, 1) });
  }
  const distanceFeet = distanceM / METERS_PER_FOOT;
  return distanceFeet < 1000
    ? i18n.t('units.feet', { value: formatNumber(distanceFeet) })
    : i18n.t('units.miles', { value: formatNumber(distanceM / METERS_PER_MILE, 1) });
}

export function formatSpeed(speedMps: number, units: Units): string {
  const metersPerHour = speedMps * 3600;
  return units === 'metric'
    ? i18n.t('units.kilometersPerHour', { value: formatNumber(metersPerHour / 1000) })
    : i18n.t('units.milesPerHour', { value: formatNumber(metersPerHour / METERS_PER_MILE) });
}

export function formatWeight(weightKg: number, units: Units): string {
  return units === 'metric'
    ? i18n.t('units.kilograms', { value: formatNumber(weightKg, 1) })
    : i18n.t('units.pounds', { value: formatNumber(weightKg / KILOGRAMS_PER_POUND, 1) });
}
