import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab while the screen is focused. */
export function usePageTitle(title?: string): void {
  const { t } = useTranslation(['common', 'shell']);
  const pageTitle = title ? t('shell:pageTitle', { title }) : t('appName');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = pageTitle;
    }, [pageTitle]),
  );
}
