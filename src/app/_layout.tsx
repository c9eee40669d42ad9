export { AppRoot as default } from '@/features/lock/components/app-root';
