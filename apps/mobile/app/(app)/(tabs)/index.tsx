export { MapScreen as default } from '@/src/features/live-map/screens/MapScreen';
