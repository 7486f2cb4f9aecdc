import { MAGIC_LINK_LIFETIME_MINUTES, type Reauthentication } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Button } from '@/src/components/ui/Button';
import { FormTextField } from '@/src/components/ui/FormTextField';
import type { TextFieldProps } from '@/src/components/ui/TextField';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { useRequestMagicLink } from '../hooks/useAuthentication';

/** The `currentPassword` field of the enclosing `FormProvider`, with a magic link as its alternative. */
export function CurrentPasswordField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useAccount().user;
  const { control } = useFormContext<Reauthentication>();
  const requestLink = useRequestMagicLink();
  return (
    <>
      <FormTextField
        autoComplete="current-password"
        icon="lock-closed-outline"
        isPassword
        label={t('currentPassword')}
        {...props}
        control={control}
        name="currentPassword"
      />
      {requestLink.isSuccess ? (
        <Banner
          icon="mail-unread-outline"
          message={t('link.sentMessage', { email, minutes: MAGIC_LINK_LIFETIME_MINUTES })}
          tone="primary"
        />
      ) : (
        <Button
          isBusy={requestLink.isPending}
          isCompact
          label={t('forgotPassword')}
          onPress={() => requestLink.mutate({ email }, { onError: showErrorToast })}
          variant="plain"
        />
      )}
    </>
  );
}
