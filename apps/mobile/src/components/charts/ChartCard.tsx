import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

import { DataTable, type TableRow } from './DataTable';
import { Legend } from './Legend';
import type { PlotProps } from './Plot';
import { Scrubber } from './Scrubber';
import type { ChartProps, Interval, LegendItem, Readout } from './types';

const NO_BREAK_SPACE = '\u00A0';

function ReadoutText({ caption, value, detail }: Readout): ReactElement {
  return (
    <>
      <Text isSecondary variant="micro">
        {caption}
      </Text>
      <Text variant="display">{value}</Text>
      <Text isSecondary variant="caption">
        {detail || NO_BREAK_SPACE}
      </Text>
    </>
  );
}

type Props<Point extends Interval> = Omit<ChartProps<Point>, 'formatInterval'> &
  PlotProps & {
    legendItems?: LegendItem[];
    describePoint: (point: Point) => Readout;
    valueColumns: string[];
    buildRow: (point: Point) => TableRow;
  };

/** What all charts share: title, readout, scrubbing, legend and the table view. */
export function ChartCard<Point extends Interval>({
  title,
  icon,
  tone,
  summary,
  legendItems,
  describePoint,
  valueColumns,
  buildRow,
  children,
  ...scrubberProps
}: Props<Point>): ReactElement {
  const { t } = useTranslation('charts');
  const [size, handleLayout] = useLayoutSize();
  const [isTableShown, setIsTableShown] = useState(false);
  const [selection, setSelection] = useState<Interval>();
  const { points, xAxis } = scrubberProps;
  // Matching by time keeps the selection across a refetch, and drops it with the period.
  const selectedIndex = points.findIndex(
    ({ startMs, endMs }) => startMs === selection?.startMs && endMs === selection.endMs,
  );
  const pointReadout = selectedIndex < 0 ? undefined : describePoint(points[selectedIndex]);
  const { caption, value, detail } = pointReadout ?? summary;

  function toggleTable(): void {
    setSelection(undefined);
    setIsTableShown(!isTableShown);
  }

  return (
    <Card aria-label={title} role="group" style={styles.card}>
      <View>
        <View style={styles.header}>
          <Icon name={icon} tone={tone} />
          <Text role="heading" style={styles.title} tone={tone} variant="strong">
            {title}
          </Text>
          <IconButton
            icon={isTableShown ? 'bar-chart-outline' : 'list-outline'}
            label={t(isTableShown ? 'showChart' : 'showTable', { title })}
            onPress={toggleTable}
          />
        </View>
        {/* The summary keeps its space, so that the plot does not move during a drag. */}
        <View>
          <View aria-hidden={!!pointReadout} style={pointReadout && styles.hidden}>
            <ReadoutText {...summary} />
          </View>
          {pointReadout && (
            <View style={styles.overlay}>
              <ReadoutText {...pointReadout} />
            </View>
          )}
        </View>
      </View>
      {isTableShown ? (
        <DataTable
          buildRow={buildRow}
          columns={[xAxis.title, ...valueColumns]}
          items={points}
          label={title}
        />
      ) : (
        <>
          <Scrubber
            {...scrubberProps}
            label={t('chartLabel', { title })}
            onLayout={handleLayout}
            onSelectPoint={setSelection}
            selectedIndex={selectedIndex}
            valueText={[caption, value, detail].filter(Boolean).join(', ')}
            width={size?.width}
          />
          {legendItems && <Legend items={legendItems} />}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { alignItems: 'center', flexDirection: 'row', gap: 6, marginRight: -spacing.md },
  hidden: { opacity: 0 },
  overlay: { left: 0, position: 'absolute', right: 0 },
  title: { flex: 1 },
});
