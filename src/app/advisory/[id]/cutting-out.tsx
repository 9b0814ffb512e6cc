export { CuttingOutScreen as default } from '@/features/plan/routes';
