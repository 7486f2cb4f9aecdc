import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Chip } from '@/src/components/ui/Chip';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

import type { FenceStatus } from '../../utils/fenceStatus';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  status: FenceStatus;
  /** Shown as a second chip. */
  inactiveLabel?: string;
  hasChevron?: boolean;
};

export function StatusSummary({
  leading,
  title,
  subtitle,
  status,
  inactiveLabel,
  hasChevron,
}: Props): ReactElement {
  return (
    <View style={styles.summary}>
      {leading}
      <View style={styles.text}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <Text numberOfLines={2} variant="strong">
              {title}
            </Text>
            {!!subtitle && (
              <Text isSecondary variant="caption">
                {subtitle}
              </Text>
            )}
          </View>
          {hasChevron && <Icon name="chevron-forward" size={18} />}
        </View>
        <LiveRegion
          style={styles.status}
          textParts={[title, inactiveLabel, status.label, status.detail]}
        >
          <View style={styles.chips}>
            {!!inactiveLabel && <Chip icon="power-outline" label={inactiveLabel} tone="neutral" />}
            <Chip
              icon={status.icon}
              label={status.label}
              testID="fence-status"
              tone={status.tone}
            />
          </View>
          {!!status.detail && (
            <Text
              isSecondary
              tone={status.tone === 'error' ? 'error' : undefined}
              variant="caption"
            >
              {status.detail}
            </Text>
          )}
        </LiveRegion>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  status: { gap: spacing.xs, marginTop: spacing.sm },
  summary: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
