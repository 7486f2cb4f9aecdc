import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hideToast } from '@/src/components/feedback/Toasts';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, spacing } from '@/src/theme';

import { useUnreadCount } from '../hooks/useAlerts';

const MAX_BADGE_COUNT = 99;

function openAlerts(): void {
  // An alert's toast would cover the top of the list, which shows the same alert.
  hideToast();
  router.navigate('/alerts');
}

export function AlertBell(): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t('bellWithUnread', { count: unreadCount }) : t('title')}
        onPress={openAlerts}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text maxFontSizeMultiplier={1.2} tone="danger" variant="micro">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.tones.danger.background,
    borderColor: colors.background,
    borderRadius: radius.full,
    borderWidth: 2,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 2,
  },
}));
