export { PlansScreen as default } from '@/src/features/advice/screens/PlansScreen';
