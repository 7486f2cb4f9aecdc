import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/src/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: thumb-sized, and dimmed when pressed or disabled. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
});
