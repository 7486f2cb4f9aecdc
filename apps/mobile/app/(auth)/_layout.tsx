export { SignedOutLayout as default } from '@/src/features/auth/components/SignedOutLayout';

export const unstable_settings = { anchor: 'sign-in' };
