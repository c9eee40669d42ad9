export { VaultTabs as default } from '@/features/shell/components/vault-tabs';
