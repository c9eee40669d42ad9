export { RatesScreen as default } from '@/features/rates/components/rates-screen';
