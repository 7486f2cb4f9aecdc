import type { RevokedAccess } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { Button } from '@/src/components/ui/Button';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { useAccountQuery } from '@/src/features/household/hooks/useAccount';

import { AuthHeading } from './AuthHeading';
import { PasswordForm } from './PasswordForm';

type Props = { revokedAccess: RevokedAccess | null; onDone: () => void };

/** Follows a sign-in by link to an account that has no password. */
export function FirstPasswordView({ revokedAccess, onDone }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const household = useAccountQuery().data?.households.find(({ role }) => role === 'owner');
  const memberNames = household?.people
    .filter(({ role }) => role === 'member')
    .map(({ displayName }) => displayName)
    .join(', ');
  const revokedNames = revokedAccess?.memberNames.concat(revokedAccess.inviteEmails).join(', ');
  return (
    <>
      <AuthHeading
        illustration={<IconCircle icon="key-outline" size={72} />}
        message={t(revokedAccess ? 'newPassword.confirmedMessage' : 'newPassword.firstMessage')}
        title={t('newPassword.firstTitle')}
      />
      {!!revokedNames && (
        <Banner
          icon="person-remove-outline"
          message={t('newPassword.revokedMessage')}
          title={t('newPassword.revokedTitle', { names: revokedNames })}
          tone="warning"
        />
      )}
      {!!memberNames && (
        <Banner
          icon="people-outline"
          message={t('newPassword.membersMessage')}
          title={t('newPassword.membersTitle', { names: memberNames })}
          tone="warning"
        />
      )}
      <PasswordForm onSaved={onDone} requiresCurrentPassword={false} />
      <Button label={t('newPassword.skip')} onPress={onDone} variant="plain" />
    </>
  );
}
