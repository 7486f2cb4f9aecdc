// The screens that a browser loads after its first screen. They form one chunk, because Expo moves
// every module that two chunks share into the initial download. Sign-in, the Map and the Danger
// screen are not listed, so they never wait for the network.
export { AdviceScreen } from '@/src/features/advice/screens/AdviceScreen';
export { PlanScreen } from '@/src/features/advice/screens/PlanScreen';
export { PlansScreen } from '@/src/features/advice/screens/PlansScreen';
export { AlertsScreen } from '@/src/features/alerts/screens/AlertsScreen';
export { DeleteAccountScreen } from '@/src/features/auth/screens/DeleteAccountScreen';
export { PasswordScreen } from '@/src/features/auth/screens/PasswordScreen';
export { BeaconEditorScreen } from '@/src/features/beacons/screens/BeaconEditorScreen';
export { BeaconsScreen } from '@/src/features/beacons/screens/BeaconsScreen';
export { DangerModeScreen } from '@/src/features/danger/screens/DangerModeScreen';
export { IncidentHistoryScreen } from '@/src/features/danger/screens/IncidentHistoryScreen';
export { IncidentReplayScreen } from '@/src/features/danger/screens/IncidentReplayScreen';
export { IncidentReviewScreen } from '@/src/features/danger/screens/IncidentReviewScreen';
export { AddDogScreen } from '@/src/features/dogs/screens/AddDogScreen';
export { DogDetailScreen } from '@/src/features/dogs/screens/DogDetailScreen';
export { EditDogScreen } from '@/src/features/dogs/screens/EditDogScreen';
export { PairCollarScreen } from '@/src/features/dogs/screens/PairCollarScreen';
export { FenceEditorScreen } from '@/src/features/fences/screens/FenceEditorScreen';
export { FencesScreen } from '@/src/features/fences/screens/FencesScreen';
export { HealthScreen } from '@/src/features/health/screens/HealthScreen';
export { NoteEditorScreen } from '@/src/features/health/screens/NoteEditorScreen';
export { NotesScreen } from '@/src/features/health/screens/NotesScreen';
export { ReminderScreen } from '@/src/features/health/screens/ReminderScreen';
export { WeightScreen } from '@/src/features/health/screens/WeightScreen';
export { HistoryScreen } from '@/src/features/history/screens/HistoryScreen';
export { HouseholdScreen } from '@/src/features/household/screens/HouseholdScreen';
export { JoinScreen } from '@/src/features/household/screens/JoinScreen';
export { ArticleScreen } from '@/src/features/library/screens/ArticleScreen';
export { LibraryScreen } from '@/src/features/library/screens/LibraryScreen';
export { CreditsScreen } from '@/src/features/settings/screens/CreditsScreen';
export { SettingsScreen } from '@/src/features/settings/screens/SettingsScreen';
export { TimeZoneScreen } from '@/src/features/settings/screens/TimeZoneScreen';
export { MoreScreen } from '@/src/features/shell/screens/MoreScreen';
export { TrainerScreen } from '@/src/features/trainer/screens/TrainerScreen';
