export { HouseholdScreen as default } from '@/src/features/household/screens/HouseholdScreen';
