export { HomeTabs as default } from '@/features/home/components/home-tabs';
