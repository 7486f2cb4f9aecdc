export { RequestLinkScreen as default } from '@/src/features/auth/screens/RequestLinkScreen';
