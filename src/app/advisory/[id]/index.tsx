export { AdvisoryScreen as default } from '@/features/advisory/AdvisoryScreen';
