export { MarkZoneScreen as default } from '@/components/skin/MarkZoneScreen';
