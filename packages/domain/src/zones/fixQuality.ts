import type { ReportedFix } from '@roamwell/contracts/collarMessages';

import type { ZoneClassification } from './classifyPosition';

export const MAX_USABLE_ACCURACY_M = 25;

/** A fix that is not usable is shown, and changes no zone state. */
export function isUsableFix(fix: Pick<ReportedFix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** True when the fix is Outside or Restricted by no more than its own accuracy. */
export function isMarginalFix(
  fix: Pick<ReportedFix, 'accuracyM'>,
  classification: ZoneClassification,
): boolean {
  return classification.zoneState !== 'inside' && classification.boundaryDistanceM <= fix.accuracyM;
}

/** A dog that rests at two consecutive usable fixes has not crossed a boundary by a small margin. */
export function isDrift(
  fix: Pick<ReportedFix, 'accuracyM' | 'activityState'>,
  previousUsableFix: Pick<ReportedFix, 'activityState'> | null | undefined,
  classification: ZoneClassification,
): boolean {
  return (
    fix.activityState === 'rest' &&
    previousUsableFix?.activityState === 'rest' &&
    isMarginalFix(fix, classification)
  );
}
