export { GateScreen as default } from '@/features/lock/components/gate-screen';
