import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { spacing } from '@/src/theme';
import { navigateBack } from '@/src/utils/navigateBack';

type Props = { title: string; action?: ReactNode };

export function TitleBar({ title, action }: Props): ReactElement {
  const { t } = useTranslation();
  usePageTitle(title);
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t('back')} onPress={navigateBack} />
      <Text numberOfLines={1} role="heading" style={styles.title} variant="heading">
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
