export { LabelsScreen as default } from '@/features/labels/components/labels-screen';
