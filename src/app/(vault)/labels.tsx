export { LabelsScreen as default } from '@/features/categories/components/labels-screen';
