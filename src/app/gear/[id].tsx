export { EditGearScreen as default } from '@/features/gear/EditGearScreen';
