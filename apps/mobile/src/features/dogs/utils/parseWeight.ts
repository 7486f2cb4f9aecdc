import type { Units } from '@roamwell/contracts/accounts';
import { KILOGRAMS_PER_POUND } from '@roamwell/contracts/dogs';

const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kgs?|kilos?|kilograms?)|(lbs?|pounds?))?\.?$/;
const KILOGRAMS_PER_UNIT: Record<Units, number> = { metric: 1, imperial: KILOGRAMS_PER_POUND };

/** Returns kilograms, or null when `text` is no weight. A typed unit overrides `defaultUnits`. */
export function parseWeightKg(text: string, defaultUnits: Units): number | null {
  const match = WEIGHT_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) return null;
  const [, amount, metricUnit, imperialUnit] = match;
  const units = (metricUnit && 'metric') || (imperialUnit && 'imperial') || defaultUnits;
  return Number((Number(amount.replace(',', '.')) * KILOGRAMS_PER_UNIT[units]).toFixed(2));
}

export function formatWeightInput(weightKg: number, units: Units): string {
  const fractionDigits = units === 'metric' ? 2 : 1;
  return String(Number((weightKg / KILOGRAMS_PER_UNIT[units]).toFixed(fractionDigits)));
}
