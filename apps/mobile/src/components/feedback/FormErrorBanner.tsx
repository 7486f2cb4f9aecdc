import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from './Banner';

type Props<Values extends FieldValues, Output> = { control: Control<Values, unknown, Output> };

/** Shows a failure from `useFormSubmit` that belongs to no field. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: Props<Values, Output>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner icon="alert-circle-outline" title={message} tone="error" /> : null;
}
