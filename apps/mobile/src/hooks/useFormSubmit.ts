import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/src/services/apiError';

/**
 * Returns a handler that validates `form` and runs `save`, never twice at a time. A refusal goes
 * beside the field that it names, and any other failure to the form's `FormErrorBanner`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => void {
  const isRunning = useRef(false);

  function showError(error: unknown): void {
    const message = getErrorMessage(error);
    const field = error instanceof ApiError ? error.body?.field : undefined;
    if (field && field in form.getValues()) {
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  return function submitForm() {
    if (isRunning.current) return;
    isRunning.current = true;
    const runSubmit = form.handleSubmit((values) => save(values).catch(showError));
    void runSubmit().finally(() => {
      isRunning.current = false;
    });
  };
}
