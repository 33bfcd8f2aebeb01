import { initializeCrashReporting, reportError } from '@/shared/lib/platform/crashReporting';
import { deviceCamera } from '@/shared/lib/platform/deviceCamera';
import { PlatformSignInButton } from '@/shared/lib/platform/PlatformSignInButton';
import { secureTokenStorage } from '@/shared/lib/platform/secureTokenStorage';
import { readAppConfig } from '@/shared/lib/readAppConfig';
import { registerApp } from '@/shell/registerApp';

const { apiUrl, sentryDsn } = readAppConfig();

initializeCrashReporting(sentryDsn);

registerApp({
  apiUrl,
  tokenStorage: secureTokenStorage,
  SignInButton: PlatformSignInButton,
  camera: deviceCamera,
  reportError,
});
