import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { fontFamilies, spacing } from '@/src/theme';

import { preventWrapping } from '../utils/formatHealth';
import { useFontScale } from '@/src/components/ui/FontScaleLimit';

const MIN_CELL_WIDTH = 78;

type Statistic = {
  label: string;
  /** Null or undefined when it was not recorded. */
  value: number | null | undefined;
  usualValue?: number | null;
  formatValue: (value: number) => string;
};

type Props = { statistics: Statistic[]; columnCount?: number };

export function StatisticGrid({ statistics, columnCount = 2 }: Props): ReactElement {
  const { t } = useTranslation(['health', 'charts']);
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, usualValue, formatValue }) => (
        <View
          accessible
          key={label}
          style={[styles.cell, { minWidth, width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Text isSecondary variant="micro">
            {label}
          </Text>
          <Text variant="heading">
            {typeof value === 'number' ? formatValue(value) : t('charts:noData')}
          </Text>
          {typeof usualValue === 'number' && (
            <Text isSecondary style={styles.usualValue} variant="micro">
              {t('totals.usual', { value: preventWrapping(formatValue(usualValue)) })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingRight: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  usualValue: { fontFamily: fontFamilies.regular },
});
