import type { AlertKind } from '@roamwell/contracts/alerts';

import type { IconName } from '@/src/components/ui/Icon';
import type { Tone } from '@/src/theme';

export const ALERT_APPEARANCES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  fenceExit: { icon: 'exit-outline', tone: 'warning' },
  restrictedEntry: { icon: 'ban-outline', tone: 'restricted' },
  lowBattery: { icon: 'battery-dead-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
};
