export { TimeZoneScreen as default } from '@/src/features/settings/screens/TimeZoneScreen';
