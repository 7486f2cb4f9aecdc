import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/src/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Choice<Value> = { value: Value; label: string; icon?: IconName; isDisabled?: boolean };

type Props<Value> = FieldProps & {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

/** One choice among a few, as pills that share the row and wrap. */
export function ChoiceGroup<Value extends string | number>({
  choices,
  value,
  onChange,
  isDisabled,
  ...field
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View aria-label={field.label} role="radiogroup" style={styles.group}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          const tone = isSelected ? 'primary' : undefined;
          return (
            <Touchable
              aria-checked={isSelected}
              disabled={isDisabled || choice.isDisabled}
              key={choice.value}
              onPress={() => onChange(choice.value)}
              role="radio"
              style={[styles.choice, isSelected && styles.selected]}
            >
              {choice.icon && <Icon name={choice.icon} size={18} tone={tone} />}
              <Text isSecondary style={styles.label} tone={tone} variant="label">
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    // With the gaps, at most three share a row, so that a fifth choice is not left alone.
    minWidth: '25%',
    paddingHorizontal: spacing.sm,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.tones.primary.background, borderColor: colors.primary },
}));
