import type { Household } from '@roamwell/contracts/households';

import { i18n } from '@/src/i18n';

export function formatHouseholdName({ role, people: [owner] }: Household): string {
  return i18n.t(`household:names.${role}`, { ownerName: owner.displayName });
}
