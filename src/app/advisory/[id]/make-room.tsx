export { MakeRoomScreen as default } from '@/features/saved/MakeRoomScreen';
