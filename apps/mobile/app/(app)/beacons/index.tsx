export { BeaconsScreen as default } from '@/src/features/beacons/screens/BeaconsScreen';
