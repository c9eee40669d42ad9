export { SettingsScreen as default } from '@/features/settings/components/settings-screen';
