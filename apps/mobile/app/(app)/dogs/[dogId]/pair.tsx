export { PairCollarScreen as default } from '@/src/features/dogs/screens/PairCollarScreen';
