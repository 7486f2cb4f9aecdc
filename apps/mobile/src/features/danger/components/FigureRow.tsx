import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, spacing, type Tone } from '@/src/theme';

/** A null `value` reads "Unknown". */
type Figure = { label: string; value: string | null; tone?: Tone };

export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const { t } = useTranslation('danger');
  const styles = useStyles();
  return (
    <View style={styles.row} testID="incident-figures">
      {figures.map(({ label, value, tone }) => (
        <View accessible key={label} style={styles.figure}>
          <Text isCentered isSecondary variant="micro">
            {label}
          </Text>
          <Text isCentered isSecondary={value === null} tone={tone} variant="strong">
            {value ?? t('facts.unknown')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { flex: 1 },
  row: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.lg,
    flexDirection: 'row',
    paddingVertical: spacing.sm,
  },
}));
