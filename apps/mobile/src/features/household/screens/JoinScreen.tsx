import { zodResolver } from '@hookform/resolvers/zod';
import { inviteAcceptanceSchema } from '@roamwell/contracts/invites';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { AuthHeading } from '@/src/features/auth/components/AuthHeading';
import { useLinkSecret } from '@/src/features/auth/hooks/useLinkSecret';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useAccount } from '../hooks/useAccount';
import { useAcceptInvite } from '../hooks/useInvites';
import { formatHouseholdName } from '../utils/formatHouseholdName';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const { email } = useAccount().user;
  const acceptInvite = useAcceptInvite();
  const form = useForm({
    values: { inviteCode: useLinkSecret('code') },
    resolver: zodResolver(inviteAcceptanceSchema),
  });
  const submitForm = useFormSubmit(form, async (values) => {
    const household = await acceptInvite.mutateAsync(values);
    showSuccessToast(t('joined', { name: formatHouseholdName(household) }));
    router.dismissTo('/');
  });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <AuthHeading
        illustration={<DogIllustration scene="welcome" width={160} />}
        message={t('message')}
        title={t('heading')}
      />
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="go"
        hint={t('codeHint', { email })}
        icon="ticket-outline"
        label={t('code')}
        name="inviteCode"
        onSubmitEditing={submitForm}
        placeholder={t('codePlaceholder')}
      />
      <FormSubmit control={form.control} label={t('action')} onSubmit={submitForm} />
    </Screen>
  );
}
