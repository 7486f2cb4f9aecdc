import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { createThemedStyles, radius, spacing } from '@/src/theme';

import { useDogs } from '../hooks/useDogs';
import { useLinkedDog } from '../hooks/useLinkedDog';
import { selectDog, useSelectedDog } from '../stores/useSelectedDog';
import { DogAvatar } from './DogAvatar';
import { useFontScale } from '@/src/components/ui/FontScaleLimit';

/** At the default text size, two long names share a row. */
const MAX_CHOICE_WIDTH_PCT = 48;

/** Sets `useSelectedDog` from a press or from `?dogId=`. Renders nothing for under two dogs. */
export function DogSwitcher(): ReactElement | null {
  const { t } = useTranslation('dogSelection');
  const styles = useStyles();
  const { data: dogs = [] } = useDogs();
  const selectedDog = useSelectedDog();
  const maxWidth = `${MAX_CHOICE_WIDTH_PCT * useFontScale()}%` as const;
  useLinkedDog(selectDog);
  if (dogs.length < 2) return null;
  return (
    <View aria-label={t('label')} role="radiogroup" style={styles.group}>
      {dogs.map((dog) => {
        const isSelected = dog.id === selectedDog?.id;
        return (
          <Touchable
            aria-checked={isSelected}
            key={dog.id}
            onPress={() => selectDog(dog.id)}
            role="radio"
            style={[styles.choice, { maxWidth }, isSelected && styles.selected]}
          >
            <DogAvatar dog={dog} size={34} />
            <Text
              isSecondary
              numberOfLines={1}
              style={styles.name}
              tone={isSelected ? 'primary' : undefined}
              variant="strong"
            >
              {dog.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.full,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  name: { flexShrink: 1 },
  selected: { backgroundColor: colors.tones.primary.background, borderColor: colors.primary },
}));
