import type { CommandKind } from '@roamwell/contracts/commands';
import { DEFAULT_FENCE_FEEDBACK, MIN_INTENSITY } from '@roamwell/contracts/feedback';
import { DateTime } from 'luxon';

/** The age and weight limits come from collar manufacturers' manuals. */
const MIN_STATIC_AGE_MONTHS = 6;
const MIN_STATIC_WEIGHT_KG = 3.6;

/** The app asks for confirmation above this Static intensity. */
const STATIC_CONFIRMATION_INTENSITY = 5;

export function needsStaticConfirmation({
  kind,
  intensity = MIN_INTENSITY,
}: {
  kind: CommandKind;
  intensity?: number;
}): boolean {
  return kind === 'static' && intensity > STATIC_CONFIRMATION_INTENSITY;
}

/** An intensity never carries over to another kind: Static always starts at the lowest one. */
export function getInitialIntensity(kind: CommandKind): number | undefined {
  if (kind === 'static') return MIN_INTENSITY;
  return kind === 'vibrate' ? DEFAULT_FENCE_FEEDBACK.intensity : undefined;
}

/** Returns why Static is refused for this dog, as text for the user, or null when it is allowed. */
export function getStaticRefusal(
  { birthDate, weightKg }: { birthDate: string; weightKg: number },
  nowMs: number,
): string | null {
  const allowedFrom = DateTime.fromISO(birthDate, { zone: 'utc' }).plus({
    months: MIN_STATIC_AGE_MONTHS,
  });
  if (nowMs < allowedFrom.toMillis()) {
    return `Static isn't safe for dogs under ${MIN_STATIC_AGE_MONTHS} months old`;
  }
  if (weightKg < MIN_STATIC_WEIGHT_KG) {
    return `Static isn't safe for dogs under ${MIN_STATIC_WEIGHT_KG} kg (8 lb)`;
  }
  return null;
}
