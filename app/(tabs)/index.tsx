export { BodyScreen as default } from '@/components/body/BodyScreen';
