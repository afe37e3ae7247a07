export { SkinScreen as default } from '@/components/skin/SkinScreen';
