export { ErrorScreen as ErrorBoundary } from '@/shell/layouts/ErrorScreen';
export { default } from '@/shell/layouts/RootLayout';
