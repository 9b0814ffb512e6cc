export { ShowScreen as default } from '@/features/show/routes';
