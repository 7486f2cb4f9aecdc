import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { useSetPassword } from '../hooks/useAuthentication';
import { CurrentPasswordField } from './CurrentPasswordField';

type Props = { requiresCurrentPassword: boolean; onSaved: () => void };

export function PasswordForm({ requiresCurrentPassword, onSaved }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const setPassword = useSetPassword();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(passwordChangeSchema),
  });
  const submitForm = useFormSubmit(form, async (values) => {
    await setPassword.mutateAsync(values);
    showSuccessToast(t('newPassword.saved'));
    onSaved();
  });
  return (
    <FormProvider {...form}>
      {requiresCurrentPassword && (
        <CurrentPasswordField
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
          submitBehavior="submit"
        />
      )}
      <FormTextField
        autoComplete="new-password"
        control={form.control}
        enterKeyHint="done"
        hint={t('signUp.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        icon="key-outline"
        isPassword
        label={t('newPassword.label')}
        name="newPassword"
        onSubmitEditing={submitForm}
      />
      <FormSubmit control={form.control} label={t('newPassword.save')} onSubmit={submitForm} />
    </FormProvider>
  );
}
