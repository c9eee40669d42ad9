export { BackupScreen as default } from '@/features/backup/components/backup-screen';
