export { ReminderScreen as default } from '@/src/features/health/screens/ReminderScreen';
