import type { PlanKind } from '@roamwell/contracts/advice';

import type { Appearance } from '@/src/components/ui/Icon';

export const PLAN_APPEARANCES: Record<PlanKind, Appearance> = {
  training: { icon: 'school-outline', tone: 'primary' },
  nutrition: { icon: 'restaurant-outline', tone: 'accent' },
  condition: { icon: 'pulse-outline', tone: 'rest' },
};
