export { BeaconEditorScreen as default } from '@/src/features/beacons/screens/BeaconEditorScreen';
