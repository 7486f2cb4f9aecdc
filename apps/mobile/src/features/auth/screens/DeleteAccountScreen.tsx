import { zodResolver } from '@hookform/resolvers/zod';
import { reauthenticationSchema } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { FormErrorBanner } from '@/src/components/feedback/FormErrorBanner';
import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { CurrentPasswordField } from '../components/CurrentPasswordField';
import { useDeleteAccount } from '../hooks/useAuthentication';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'deleteAccount' });
  const { user, households, requiresCurrentPassword } = useAccount();
  const ownedHousehold = households.find(({ role }) => role === 'owner');
  const dogNames = useDogSelection((dogs) =>
    dogs.filter(({ householdId }) => householdId === ownedHousehold?.id).map(({ name }) => name),
  );
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    defaultValues: { currentPassword: '' },
    resolver: zodResolver(reauthenticationSchema),
  });
  const submitForm = useFormSubmit(form, async (values) => {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage', { email: user.email }),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount.mutateAsync(values);
    showSuccessToast(t('deleted'));
  });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Text isSecondary>{t('message')}</Text>
      <ListCard>
        <ListRow icon="person-outline" subtitle={user.email} title={t('account')} tone="error" />
        {dogNames.length > 0 && (
          <ListRow
            icon="paw-outline"
            subtitle={t('dogsMessage')}
            title={dogNames.join(', ')}
            tone="error"
          />
        )}
        {households.some(({ memberIds }) => memberIds.length > 0) && (
          <ListRow
            icon="people-outline"
            subtitle={t('householdsMessage')}
            title={t('households')}
            tone="error"
          />
        )}
      </ListCard>
      <FormProvider {...form}>
        {requiresCurrentPassword && <CurrentPasswordField enterKeyHint="done" />}
      </FormProvider>
      <FormErrorBanner control={form.control} />
      <Button
        isBusy={deleteAccount.isPending}
        label={t('action')}
        onPress={submitForm}
        variant="danger"
      />
    </Screen>
  );
}
