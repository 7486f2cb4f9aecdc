export { RootLayout as default } from '@/src/features/shell/components/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/src/features/shell/screens/CrashScreen';
