export { SyncScreen as default } from '@/features/sync/components/sync-screen';
