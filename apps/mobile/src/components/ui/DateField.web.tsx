import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { darkColors, spacing, typography, useColors } from '@/src/theme';

import type { DateFieldProps } from './DateField.types';
import { Field, useInputFrameStyles } from './Field';
import { Icon } from './Icon';

const ICON_SIZE = 20;
/** The input extends over the leading icon, so that a click on the icon opens the picker too. */
const LEADING_WIDTH = spacing.lg + ICON_SIZE + spacing.md;
/** Chromium's picker button would be a second calendar icon. */
const PICKER_BUTTON_CSS = `input[type='date']::-webkit-calendar-picker-indicator { display: none; }`;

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
        <Icon name="calendar-outline" size={ICON_SIZE} />
        <input
          aria-invalid={!!field.error}
          aria-label={field.label}
          max={maxDate}
          min={minDate}
          onBlur={() => setIsFocused(false)}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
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
            marginLeft: -LEADING_WIDTH,
            minWidth: 0,
            outline: 0,
            padding: `0 ${spacing.sm}px 0 ${LEADING_WIDTH}px`,
            position: 'relative',
          }}
          type="date"
          value={value}
        />
      </View>
    </Field>
  );
}
