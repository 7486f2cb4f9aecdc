export { NotesScreen as default } from '@/src/features/health/screens/NotesScreen';
