import '@/lazyScreens';

export { ErrorScreen as ErrorBoundary } from '@/features/navigation/screens/ErrorScreen';
export { default } from '@/features/navigation/screens/RootLayout';
