export { DeleteAccountScreen as default } from '@/src/features/auth/screens/DeleteAccountScreen';
