export { DangerModeScreen as default } from '@/src/features/danger/screens/DangerModeScreen';
