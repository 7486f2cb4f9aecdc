import type { TimelineEntry } from '@roamwell/contracts/incidents';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/src/components/ui/IconCircle';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, radius, spacing } from '@/src/theme';
import { formatTimeWithSeconds } from '@/src/utils/formatTime';

import { describeTimelineEntry } from '../../utils/describeIncident';

type Props = {
  entries: (TimelineEntry & { timeMs: number })[];
  currentIndex: number;
  timeZone: string;
  onSelect: (timeMs: number) => void;
};

export const Timeline = memo(function Timeline({
  entries,
  currentIndex,
  timeZone,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { units } = useAccount().user;
  return (
    <View>
      {entries.map((entry, index) => {
        const { icon, tone, title, subtitle } = describeTimelineEntry(entry, units);
        return (
          <Touchable
            key={index}
            onPress={() => onSelect(entry.timeMs)}
            style={[styles.row, index === currentIndex && styles.currentRow]}
            testID="timeline-entry"
          >
            <View style={styles.marker}>
              <View style={[styles.connector, index === 0 && styles.hidden]} />
              <IconCircle icon={icon} size={36} tone={tone} />
              <View style={[styles.connector, index === entries.length - 1 && styles.hidden]} />
            </View>
            <View style={styles.text}>
              <Text variant="strong">{title}</Text>
              <Text isSecondary variant="caption">
                {[formatTimeWithSeconds(entry.timeMs, timeZone), subtitle]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  connector: { backgroundColor: colors.border, flex: 1, width: 2 },
  currentRow: { backgroundColor: colors.surfaceMuted },
  hidden: { opacity: 0 },
  marker: { alignItems: 'center' },
  row: {
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
