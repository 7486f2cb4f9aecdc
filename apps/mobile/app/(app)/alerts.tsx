export { AlertsScreen as default } from '@/src/features/alerts/screens/AlertsScreen';
