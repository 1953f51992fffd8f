export { default } from '@/shell/layouts/TabLayout';
