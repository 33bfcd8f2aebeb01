// Metro resolves index.android.ts on Android, so each bundle holds only its own provider.
export { AppleButton as PlatformSignInButton } from './AppleButton';
