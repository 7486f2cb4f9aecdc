import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCreationSchema } from '@roamwell/contracts/invites';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { Text } from '@/src/components/ui/Text';
import { EmailField } from '@/src/features/auth/components/EmailField';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useHousehold } from '../hooks/useAccount';
import { useCreateInvite } from '../hooks/useInvites';

type Props = { onClose: () => void };

export function InviteSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const householdId = useHousehold().id;
  const { data: invite, mutateAsync: createInvite } = useCreateInvite();
  const form = useForm({
    defaultValues: { householdId, email: '' },
    resolver: zodResolver(inviteCreationSchema),
  });
  const submitForm = useFormSubmit(form, createInvite);
  return (
    <ModalSheet onClose={onClose} title={t('invites.create')}>
      {invite ? (
        <>
          {invite.isEmailSent ? (
            <Banner
              icon="checkmark-circle-outline"
              message={t('invites.sentMessage')}
              title={t('invites.sent', { email: invite.email })}
              tone="safe"
            />
          ) : (
            <Banner
              icon="alert-circle-outline"
              message={t('invites.unsentMessage')}
              title={t('invites.unsent', { email: invite.email })}
              tone="warning"
            />
          )}
          <Text isCentered selectable variant="title">
            {invite.inviteCode}
          </Text>
          <Button label={t('common:done')} onPress={onClose} />
        </>
      ) : (
        <FormProvider {...form}>
          <EmailField
            autoComplete="off"
            autoFocus
            enterKeyHint="send"
            hint={t('invites.emailHint')}
            label={t('invites.email')}
            onSubmitEditing={submitForm}
          />
          <FormSubmit control={form.control} label={t('invites.send')} onSubmit={submitForm} />
        </FormProvider>
      )}
    </ModalSheet>
  );
}
