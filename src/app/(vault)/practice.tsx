export { PracticeScreen as default } from '@/features/decoy/components/practice-screen';
