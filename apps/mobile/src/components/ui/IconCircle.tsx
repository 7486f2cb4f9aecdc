import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useColors } from '@/src/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'primary', size = 40 }: Props): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
});
