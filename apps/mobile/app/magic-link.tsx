export { MagicLinkScreen as default } from '@/src/features/auth/screens/MagicLinkScreen';
