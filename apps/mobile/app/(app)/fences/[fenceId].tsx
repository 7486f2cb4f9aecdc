export { FenceEditorScreen as default } from '@/src/features/fences/screens/FenceEditorScreen';
