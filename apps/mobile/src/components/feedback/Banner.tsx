import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { radius, spacing, type Tone, useColors } from '@/src/theme';

import { LiveRegion } from './LiveRegion';
import { useIsLargeText } from '@/src/components/ui/FontScaleLimit';

export type BannerProps = {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** True for standing advice, which a screen reader should not announce on arrival. */
  isStatic?: boolean;
  /** A thin strip with square corners, for the edge of a small map. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isStatic,
  isCompact,
  style,
}: BannerProps): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  const isLargeText = useIsLargeText();
  const bannerStyle = [
    styles.banner,
    isCompact && styles.compactBanner,
    { backgroundColor },
    style,
  ];
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !isLargeText && styles.trailingAction]}
    >
      <Text isCentered={!isLargeText} style={styles.actionLabel} tone={tone} variant="label">
        {action.label}
      </Text>
    </Touchable>
  );
  const content = (
    <>
      <Icon name={icon} size={isCompact ? 18 : 22} tone={tone} />
      <View style={[styles.text, isCompact && styles.compactText]}>
        {!!title && (
          <Text tone={tone} variant="label">
            {title}
          </Text>
        )}
        {!!message && (
          <Text tone={tone} variant="caption">
            {message}
          </Text>
        )}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </>
  );

  return isStatic ? (
    <View role="note" style={bannerStyle}>
      {content}
    </View>
  ) : (
    <LiveRegion role="alert" style={bannerStyle} textParts={[title, message]}>
      {content}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  banner: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  compactBanner: { borderRadius: 0, gap: spacing.sm },
  compactText: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  trailingAction: { maxWidth: '35%' },
});
