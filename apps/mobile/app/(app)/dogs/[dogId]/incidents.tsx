export { IncidentHistoryScreen as default } from '@/src/features/danger/screens/IncidentHistoryScreen';
