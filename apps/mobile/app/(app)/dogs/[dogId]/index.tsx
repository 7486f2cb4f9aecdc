export { DogDetailScreen as default } from '@/src/features/dogs/screens/DogDetailScreen';
