export { EditDogScreen as default } from '@/src/features/dogs/screens/EditDogScreen';
