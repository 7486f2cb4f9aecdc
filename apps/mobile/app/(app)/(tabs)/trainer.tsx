export { TrainerScreen as default } from '@/src/features/trainer/screens/TrainerScreen';
