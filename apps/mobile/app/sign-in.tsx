export { SignInScreen as default } from '@/modules/session/components/SignInScreen';
