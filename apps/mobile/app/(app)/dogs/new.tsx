export { AddDogScreen as default } from '@/src/features/dogs/screens/AddDogScreen';
