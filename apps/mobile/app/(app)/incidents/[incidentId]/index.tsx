export { IncidentScreen as default } from '@/src/features/danger/screens/IncidentScreen';
