export { AboutScreen as default } from '@/modules/account/components/AboutScreen';
