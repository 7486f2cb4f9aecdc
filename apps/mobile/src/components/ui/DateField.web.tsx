import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { darkColors, spacing, typography, useColors } from '@/src/theme';

import type { DateFieldProps } from './DateField.types';
import { Field, useInputFrameStyles } from './Field';
import { Icon } from './Icon';

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...field
}: DateFieldProps): ReactElement {
  const colors = useColors();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          !!field.error && frameStyles.invalid,
        ]}
      >
        <Icon name="calendar-outline" />
        <input
          aria-invalid={!!field.error}
          aria-label={field.label}
          max={maxDate}
          min={minDate}
          onBlur={() => setIsFocused(false)}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          style={{
            alignSelf: 'stretch',
            background: 'none',
            border: 0,
            color: value ? colors.text : colors.textSecondary,
            colorScheme: colors === darkColors ? 'dark' : 'light',
            flex: 1,
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
            minWidth: 0,
            outline: 0,
            padding: `0 ${spacing.sm}px 0 0`,
          }}
          type="date"
          value={value}
        />
      </View>
    </Field>
  );
}
