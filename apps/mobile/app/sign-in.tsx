export { SignInModal as default } from '@/modules/session/components/SignInModal';
