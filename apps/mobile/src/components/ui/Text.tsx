import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Tone, typography, useColors } from '@/src/theme';

import { preventQuantityBreaks } from './preventQuantityBreaks';
import { useMaxFontScale } from './FontScaleLimit';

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
  const maxFontScale = useMaxFontScale();
  const plainColor = isSecondary ? colors.textSecondary : colors.text;
  const color = tone ? colors.tones[tone].foreground : plainColor;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
