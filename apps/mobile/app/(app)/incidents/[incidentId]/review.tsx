export { IncidentReviewScreen as default } from '@/src/features/danger/screens/IncidentReviewScreen';
