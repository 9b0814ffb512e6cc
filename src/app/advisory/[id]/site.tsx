export { SiteScreen as default } from '@/features/site/SiteScreen';
