export { default } from '@/features/library/screens/LibraryScreen';
