import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { darkColors, spacing, TOUCH_TARGET_SIZE, typography, useColors } from '@/src/theme';

import type { DateFieldProps } from './DateField.types';
import { Field, useInputFrameStyles } from './Field';
import { Icon } from './Icon';

/** Puts the browser's own picker button over the leading icon, instead of a second calendar. */
const PICKER_BUTTON_CSS = `input[type='date']::-webkit-calendar-picker-indicator {
  background: none; cursor: pointer; height: 100%; left: 0; margin: 0; padding: 0;
  position: absolute; top: 0; width: ${TOUCH_TARGET_SIZE}px;
}`;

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
        <style href="date-field" precedence="default">
          {PICKER_BUTTON_CSS}
        </style>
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
