import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Tone, useColors } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type Appearance = { icon: IconName; tone: Tone };
export const iconFontAssets = Ionicons.font;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, tone, color }: Props): ReactElement {
  const colors = useColors();
  const toneColor = tone ? colors.tones[tone].foreground : colors.textSecondary;
  return <Ionicons aria-hidden color={color ?? toneColor} name={name} size={size} />;
}
