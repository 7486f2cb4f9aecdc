export { HealthScreen as default } from '@/src/features/health/screens/HealthScreen';
