import type { AlertKind } from '@roamwell/contracts/alerts';

import type { Appearance } from '@/src/components/ui/Icon';

/** A toast never replaces one with a higher `priority`. */
type AlertAppearance = Appearance & { priority: number };

export const ALERT_APPEARANCES: Record<AlertKind, AlertAppearance> = {
  danger: { icon: 'warning', tone: 'danger', priority: 2 },
  fenceExit: { icon: 'exit-outline', tone: 'warning', priority: 1 },
  restrictedEntry: { icon: 'ban-outline', tone: 'restricted', priority: 1 },
  lowBattery: { icon: 'battery-dead-outline', tone: 'accent', priority: 0 },
  health: { icon: 'pulse-outline', tone: 'rest', priority: 0 },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral', priority: 0 },
  test: { icon: 'notifications-outline', tone: 'primary', priority: 0 },
};
