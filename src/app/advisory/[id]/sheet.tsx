export { SheetScreen as default } from '@/features/sheet/SheetScreen';
