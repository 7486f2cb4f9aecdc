export { TabLayout as default } from '@/src/features/shell/components/TabLayout';
