export { ComingUpScreen as default } from '@/components/comingUp/ComingUpScreen';
