export { IncidentReplayScreen as default } from '@/src/features/danger/screens/IncidentReplayScreen';
