export { PlanScreen as default } from '@/features/plan/routes';
