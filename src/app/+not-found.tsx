export { default } from '@/components/feedback/NotFoundScreen';
