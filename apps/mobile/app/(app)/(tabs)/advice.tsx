export { AdviceScreen as default } from '@/src/features/advice/screens/AdviceScreen';
