import type { BeaconMode } from '@roamwell/contracts/beacons';

import type { Appearance } from '@/src/components/ui/Icon';

export const MODE_APPEARANCES: Record<BeaconMode, Appearance> = {
  keepAway: { icon: 'ban-outline', tone: 'restricted' },
  keepClose: { icon: 'locate-outline', tone: 'safe' },
};
