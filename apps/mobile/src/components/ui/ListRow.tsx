import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown before the text instead of an icon. */
  leading?: ReactNode;
  /** Shown after the text. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text isSecondary variant="caption">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
