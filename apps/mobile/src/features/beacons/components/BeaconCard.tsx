import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Card } from '@/src/components/ui/Card';
import { Chip } from '@/src/components/ui/Chip';
import { ListRow, type ListRowProps } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import type { FenceStatus } from '@/src/features/fences/utils/fenceStatus';
import { BatteryLevel } from '@/src/features/live-map/components/BatteryLevel';
import { spacing } from '@/src/theme';

type Props = ListRowProps & { status: FenceStatus; batteryPct: number | null };

export function BeaconCard({ status, batteryPct, ...row }: Props): ReactElement {
  return (
    <Card style={styles.card} testID="beacon-row">
      <ListRow {...row} />
      <LiveRegion style={styles.status} textParts={[row.title, status.label]}>
        <Chip icon={status.icon} label={status.label} tone={status.tone} />
        {batteryPct !== null && <BatteryLevel isCharging={false} percent={batteryPct} />}
      </LiveRegion>
      {!!status.detail && (
        <Text isSecondary style={styles.detail} variant="caption">
          {status.detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  detail: { marginTop: spacing.sm },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
});
