import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/src/components/ui/FormTextField';
import type { TextFieldProps } from '@/src/components/ui/TextField';

/** The `email` field of the enclosing `FormProvider`. */
export function EmailField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation('auth');
  const { control } = useFormContext<{ email: string }>();
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      icon="mail-outline"
      inputMode="email"
      label={t('email')}
      {...props}
      control={control}
      name="email"
    />
  );
}
