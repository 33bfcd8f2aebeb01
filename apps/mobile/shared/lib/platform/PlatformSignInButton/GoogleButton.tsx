import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import type { SessionCreate } from '@/shared/lib/generated';
import { readAppConfig } from '@/shared/lib/readAppConfig';

import type { SignInButtonProps } from '../platformServices';

async function requestGoogleCredential(): Promise<SessionCreate | null> {
  const { googleClientId } = readAppConfig();
  if (!googleClientId) throw new Error('EXPO_PUBLIC_GOOGLE_CLIENT_ID is not set');
  GoogleOneTapSignIn.configure({ webClientId: googleClientId });
  await GoogleOneTapSignIn.checkPlayServices();

  // The explicit flow always shows the account chooser, so a user can switch or add an account.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) {
    throw new Error(`presentExplicitSignIn returned type "${response.type}"`);
  }
  // The library stores the Google profile on the device; the app needs only its own session.
  await GoogleOneTapSignIn.signOut();

  const { idToken, user } = response.data;
  return { provider: 'google', identityToken: idToken, displayName: user.givenName ?? undefined };
}

export function GoogleButton({ onPress }: SignInButtonProps) {
  return (
    <GoogleSignInButton
      accessibilityRole="button"
      accessibilityLabel="Sign in with Google"
      colorScheme="dark"
      size="wide"
      disabled={false}
      signInBehavior="none"
      style={{ alignSelf: 'center', maxWidth: '100%' }}
      onPress={() => onPress(requestGoogleCredential)}
    />
  );
}
