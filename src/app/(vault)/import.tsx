export { ImportRoute as default } from '@/features/exchange/components/routes';
