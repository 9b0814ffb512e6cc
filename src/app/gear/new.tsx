export { AddGearScreen as default } from '@/features/gear/AddGearScreen';
