export { GateScreen as default } from '@/features/shell/components/gate-screen';
