import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value}
    />
  );
}
