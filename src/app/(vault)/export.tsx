export { ExportRoute as default } from '@/features/exchange/components/lazy-screens';
