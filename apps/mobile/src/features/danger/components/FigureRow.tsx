import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, spacing, type Tone } from '@/src/theme';
import { useFontScale } from '@/src/components/ui/FontScaleLimit';

const MIN_FIGURE_WIDTH = 70;

/** A null `value` reads "Unknown". */
type Figure = { label: string; value: string | null; tone?: Tone };

export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const { t } = useTranslation('danger');
  const styles = useStyles();
  const flexBasis = MIN_FIGURE_WIDTH * useFontScale();
  return (
    <View style={styles.row} testID="incident-figures">
      {figures.map(({ label, value, tone }) => (
        <View accessible key={label} style={[styles.figure, { flexBasis }]}>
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
  figure: { flexGrow: 1 },
  row: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    rowGap: spacing.sm,
  },
}));
