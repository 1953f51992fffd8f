export { default } from '@/features/navigation/screens/NotFoundScreen';
