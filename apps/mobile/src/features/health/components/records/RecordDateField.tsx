import type { ReactElement } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/src/components/ui/DateField';

type Props<Values extends { date: string }, Output> = {
  control: Control<Values, unknown, Output>;
  maxDate: string;
  hint?: string;
};

/** The `date` field of a note or a weight. */
export function RecordDateField<Values extends { date: string }, Output>({
  control,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation('health');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'date' as FieldPath<Values> });
  return (
    <DateField
      {...props}
      error={fieldState.error?.message}
      label={t('axes.date')}
      onChange={onChange}
      value={value}
    />
  );
}
