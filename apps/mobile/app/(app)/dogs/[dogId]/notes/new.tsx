export { NoteEditorScreen as default } from '@/src/features/health/screens/NoteEditorScreen';
