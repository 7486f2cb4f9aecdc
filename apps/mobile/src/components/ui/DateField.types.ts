import type { FieldProps } from './Field';

/** Dates are `YYYY-MM-DD`. An empty `value` means that none is chosen. */
export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
};
