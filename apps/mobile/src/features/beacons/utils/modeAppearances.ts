import type { BeaconMode } from '@roamwell/contracts/beacons';

import type { IconName } from '@/src/components/ui/Icon';
import type { Tone } from '@/src/theme';

export const MODE_APPEARANCES: Record<BeaconMode, { icon: IconName; tone: Tone }> = {
  keepAway: { icon: 'ban-outline', tone: 'restricted' },
  keepClose: { icon: 'locate-outline', tone: 'safe' },
};
