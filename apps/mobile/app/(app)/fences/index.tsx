export { FencesScreen as default } from '@/src/features/fences/screens/FencesScreen';
