import { MIN_PASSWORD_LENGTH, type SignInRequest } from '@roamwell/contracts/accounts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '@/src/components/feedback/FormErrorBanner';
import { FormTextField } from '@/src/components/ui/FormTextField';

import { EmailField } from './EmailField';

type Props = { isNewAccount?: boolean; onSubmit: () => void };

/** The `email` and `password` fields of the enclosing `FormProvider`, with its error banner. */
export function CredentialFields({ isNewAccount, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<SignInRequest>();
  return (
    <>
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
        submitBehavior="submit"
        // iOS offers saved passwords only beside a `username` field.
        textContentType="username"
      />
      <FormTextField
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        control={control}
        enterKeyHint="done"
        hint={isNewAccount ? t('signUp.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : ''}
        icon="lock-closed-outline"
        isPassword
        label={t('password')}
        name="password"
        onSubmitEditing={onSubmit}
      />
      <FormErrorBanner control={control} />
    </>
  );
}
