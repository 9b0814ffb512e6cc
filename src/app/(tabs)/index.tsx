export { ScoutScreen as default } from '@/features/scout/ScoutScreen';
