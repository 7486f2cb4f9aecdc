import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Tone, typography, useColors } from '@/src/theme';

import { preventQuantityBreaks } from './preventQuantityBreaks';

/** The 200% that WCAG requires. iOS goes to 357%, at which a header and footer fill the screen. */
export const MAX_FONT_SIZE_MULTIPLIER = 2;

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  isSecondary?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  tone,
  isSecondary,
  isCentered,
  style,
  children,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const plainColor = isSecondary ? colors.textSecondary : colors.text;
  const color = tone ? colors.tones[tone].foreground : plainColor;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {preventQuantityBreaks(children)}
    </NativeText>
  );
}

// Without `minWidth`, a browser lets one long word widen a row instead of breaking it.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
