import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '@/src/theme';

import { Text } from './Text';

type Props = { name: string; size: number };

/** Decorative: a person's initial in a circle. */
export function InitialAvatar({ name, size }: Props): ReactElement {
  const styles = useStyles();
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden style={[styles.circle, { height: size, width: size }]}>
      <Text
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.62 }}
        tone="primary"
        variant="heading"
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.tones.primary.background,
    borderRadius: radius.full,
    justifyContent: 'center',
  },
}));
