import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Button } from '@/src/components/ui/Button';

type Props = { href: string };

/** Hands the in-app `href` from a phone's browser to the installed app. Renders nothing elsewhere. */
export function OpenInAppButton({ href }: Props): ReactElement | null {
  const { t } = useTranslation('auth');
  if (Platform.OS !== 'web' || navigator.maxTouchPoints === 0) return null;
  // This link reaches no server, so its secret can be an ordinary route parameter.
  const url = `roamwell:/${href.replace('#', '?')}`;
  return (
    <Button
      icon="phone-portrait-outline"
      label={t('openInApp')}
      onPress={() => openURL(url).catch(showErrorToast)}
      variant="secondary"
    />
  );
}
