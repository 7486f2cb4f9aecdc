import type { TextFieldProps } from '@/src/components/ui/TextField';

export const emailInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  enterKeyHint: 'next',
  icon: 'mail-outline',
  inputMode: 'email',
  submitBehavior: 'submit',
  // iOS offers saved passwords only beside a `username` field.
  textContentType: 'username',
} as const satisfies Partial<TextFieldProps>;
