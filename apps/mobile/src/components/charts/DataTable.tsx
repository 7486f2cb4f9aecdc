import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, spacing } from '@/src/theme';

const PAGE_SIZE = 50;

/** `cells` is null for a row without data. */
export type TableRow = { header: string; note?: string; cells: string[] | null };

type Props<Item> = {
  label: string;
  /** The first one is the title of the row headers. */
  columns: string[];
  items: Item[];
  buildRow: (item: Item) => TableRow;
};

export function DataTable<Item>({ label, columns, items, buildRow }: Props<Item>): ReactElement {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  // Screen readers on phones have no table navigation, so each row names its columns.
  function describeRow({ header, note, cells }: TableRow): string {
    const values = cells?.map((value, index) =>
      t('labeledValue', { label: columns[index + 1], value }),
    );
    return [header, ...(values ?? [t('noData')]), note].filter(Boolean).join(', ');
  }

  return (
    <>
      <View aria-label={label} role="table">
        <View role="row" style={styles.row}>
          {columns.map((column, index) => (
            <View
              key={column}
              role="columnheader"
              style={index === 0 ? styles.header : styles.cell}
            >
              <Text isSecondary style={index > 0 && styles.value} variant="micro">
                {column}
              </Text>
            </View>
          ))}
        </View>
        {items
          .slice(0, rowCount)
          .map(buildRow)
          .map((row, rowIndex) => (
            <View
              accessible
              aria-label={describeRow(row)}
              key={rowIndex}
              role="row"
              style={[styles.row, styles.bodyRow]}
            >
              <View role="rowheader" style={styles.header}>
                <Text variant="label">{row.header}</Text>
                {!!row.note && (
                  <Text isSecondary variant="micro">
                    {row.note}
                  </Text>
                )}
              </View>
              {(row.cells ?? [t('noData')]).map((cell, index) => (
                <View key={index} role="cell" style={styles.cell}>
                  <Text isSecondary={!row.cells} style={styles.value} variant="caption">
                    {cell}
                  </Text>
                </View>
              ))}
            </View>
          ))}
      </View>
      {items.length > rowCount && (
        <Button
          isCompact
          label={t('showMoreRows')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          variant="plain"
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bodyRow: { borderTopColor: colors.border, borderTopWidth: 1 },
  cell: { flex: 1, maxWidth: '35%' },
  header: { flex: 1.15, minWidth: 86 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  value: { textAlign: 'right' },
}));
