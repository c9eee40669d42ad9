export { DisguiseScreen as default } from '@/features/disguise/components/disguise-screen';
