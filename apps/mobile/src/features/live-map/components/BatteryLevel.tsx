import { LOW_BATTERY_PCT } from '@roamwell/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/src/components/ui/Icon';
import { IconText } from '@/src/components/ui/IconText';

const FULL_BATTERY_ICON_PCT = 70;

type Props = { percent: number; isCharging: boolean };

export function BatteryLevel({ percent, isCharging }: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const isLow = percent <= LOW_BATTERY_PCT && !isCharging;
  const level = t(isCharging ? 'battery.charging' : 'battery.level', { percent });
  let icon: IconName = percent >= FULL_BATTERY_ICON_PCT ? 'battery-full' : 'battery-half';
  if (isLow) icon = 'battery-dead';
  if (isCharging) icon = 'battery-charging';
  return (
    <IconText
      accessibilityLabel={t('battery.label', { level })}
      icon={icon}
      text={level}
      tone={isLow ? 'error' : undefined}
    />
  );
}
