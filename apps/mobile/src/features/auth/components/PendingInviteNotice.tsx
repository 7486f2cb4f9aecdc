import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';

import { usePendingInviteHref } from '../hooks/usePendingLink';
import { OpenInAppButton } from './OpenInAppButton';

/** Explains why an invite link led to sign-in. Renders nothing without such a link. */
export function PendingInviteNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const href = usePendingInviteHref();
  if (!href) return null;
  return (
    <>
      <Banner
        icon="people-outline"
        isStatic
        message={t('invite.message')}
        title={t('invite.title')}
        tone="primary"
        action={{ label: t('signUp.screenTitle'), onPress: () => router.push('/sign-up') }}
      />
      <OpenInAppButton href={href} />
    </>
  );
}
