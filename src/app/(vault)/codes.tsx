export { CodesScreen as default } from '@/features/codes/components/codes-screen';
