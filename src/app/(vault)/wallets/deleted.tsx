export { OrphansScreen as default } from '@/features/wallets/components/orphans-screen';
