export { AddStopsScreen as default } from '@/features/show/routes';
