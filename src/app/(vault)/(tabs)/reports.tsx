export { ReportsScreen as default } from '@/features/reports/components/reports-screen';
