export { PlanScreen as default } from '@/src/features/advice/screens/PlanScreen';
