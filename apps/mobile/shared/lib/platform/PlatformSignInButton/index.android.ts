export { GoogleButton as PlatformSignInButton } from './GoogleButton';
