export { default } from '@/features/navigation/screens/TabLayout';
