export { ExportRoute as default } from '@/features/exchange/components/routes';
