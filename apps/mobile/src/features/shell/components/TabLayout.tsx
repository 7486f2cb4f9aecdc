import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { spacing, typography, useColors } from '@/src/theme';

const TAB_BAR_HEIGHT = 60;

/** `route` is a file in app/(app)/(tabs). */
const TABS = [
  { route: 'index', titleKey: 'tabs.map', icon: 'map' },
  { route: 'health', titleKey: 'tabs.health', icon: 'heart' },
  { route: 'trainer', titleKey: 'tabs.trainer', icon: 'megaphone' },
  { route: 'advice', titleKey: 'tabs.advice', icon: 'chatbubble-ellipses' },
  { route: 'more', titleKey: 'tabs.more', icon: 'grid' },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useTranslation('shell');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.micro,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'primary' : undefined}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
