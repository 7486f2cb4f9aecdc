export { JoinScreen as default } from '@/src/features/household/screens/JoinScreen';
