export { StraysScreen as default } from '@/features/wallets/components/strays-screen';
