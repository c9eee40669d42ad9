export { PeopleScreen as default } from '@/features/people/components/people-screen';
