export { TuneScreen as default } from '@/features/plan/routes';
