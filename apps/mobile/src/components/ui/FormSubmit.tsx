import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '@/src/components/feedback/FormErrorBanner';

import { Button } from './Button';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** Defaults to "Save". */
  label?: string;
  onSubmit: () => void;
};

/** A form's submit button, below its `FormErrorBanner`. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  label,
  onSubmit,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormErrorBanner control={control} />
      <Button isBusy={isSubmitting} label={label ?? t('save')} onPress={onSubmit} />
    </>
  );
}
