import { RANGE_DAY_COUNTS } from '@roamwell/contracts/healthActivity';
import { addDays } from '@roamwell/domain/health';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, spacing } from '@/src/theme';

import { RANGES } from '../../hooks/useActivity';
import type { Period } from '../../hooks/usePeriod';
import { formatDateRange } from '../../utils/formatHealth';

type Props = { period: Period };

export function PeriodControls({ period }: Props): ReactElement {
  const { t } = useTranslation('health');
  const styles = useStyles();
  const { range, endDate, selectRange, selectPeriod } = period;
  const dayCount = RANGE_DAY_COUNTS[range];
  const title = period.isToday ? t('period.today') : formatDateRange(period);
  return (
    <View style={styles.controls}>
      <ChoiceGroup
        choices={RANGES.map((value) => ({ value, label: t(`period.ranges.${value}`) }))}
        isLabelHidden
        label={t('period.range')}
        onChange={selectRange}
        value={range}
      />
      <View style={styles.pager}>
        <LiveRegion style={styles.title} textParts={[title]}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
        </LiveRegion>
        {period.hasNextPage && (
          <Button
            accessibilityLabel={t('period.latest')}
            isCompact
            label={t('period.today')}
            onPress={() => selectPeriod(range)}
            variant="plain"
          />
        )}
        <IconButton
          icon="chevron-back"
          isDisabled={!period.hasPreviousPage}
          label={t(`period.previous.${range}`)}
          onPress={() => selectPeriod(range, addDays(endDate, -dayCount))}
        />
        <IconButton
          icon="chevron-forward"
          isDisabled={!period.hasNextPage}
          label={t(`period.next.${range}`)}
          onPress={() => selectPeriod(range, addDays(endDate, dayCount))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    backgroundColor: colors.background,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  pager: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
    paddingVertical: 2,
  },
  title: { flex: 1 },
}));
