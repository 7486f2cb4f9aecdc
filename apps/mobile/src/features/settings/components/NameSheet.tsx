import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useUpdateUser } from '../hooks/useUpdateUser';

const formSchema = signUpSchema.pick({ displayName: true });

type Props = { onClose: () => void };

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const { displayName } = useAccount().user;
  const updateUser = useUpdateUser();
  const form = useForm({ defaultValues: { displayName }, resolver: zodResolver(formSchema) });
  const submitForm = useFormSubmit(form, (values) => updateUser.mutateAsync(values).then(onClose));
  return (
    <ModalSheet onClose={onClose} title={t('account.nameTitle')}>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        control={form.control}
        enterKeyHint="done"
        hint={t('account.nameHint')}
        icon="person-outline"
        label={t('account.name')}
        name="displayName"
        onSubmitEditing={submitForm}
      />
      <FormSubmit control={form.control} onSubmit={submitForm} />
    </ModalSheet>
  );
}
