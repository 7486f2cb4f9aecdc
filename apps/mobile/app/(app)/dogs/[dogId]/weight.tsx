export { WeightScreen as default } from '@/src/features/health/screens/WeightScreen';
