import type { PlanKind } from '@roamwell/contracts/advice';

import type { IconName } from '@/src/components/ui/Icon';
import type { Tone } from '@/src/theme';

export const PLAN_APPEARANCES: Record<PlanKind, { icon: IconName; tone: Tone }> = {
  training: { icon: 'school-outline', tone: 'primary' },
  nutrition: { icon: 'restaurant-outline', tone: 'accent' },
  condition: { icon: 'pulse-outline', tone: 'rest' },
};
