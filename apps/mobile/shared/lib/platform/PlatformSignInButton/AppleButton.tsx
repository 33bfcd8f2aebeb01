import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';

import type { SessionCreate } from '@/shared/lib/generated';

import type { SignInButtonProps } from '../platformServices';

const BUTTON_HEIGHT = 52;

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<SessionCreate | null> {
  try {
    const { identityToken, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
    });
    if (!identityToken) throw new Error('signInAsync returned no identityToken');
    // Apple sends the name on the first authorization only. Reviews show it, so omit the surname.
    return { provider: 'apple', identityToken, displayName: fullName?.givenName ?? undefined };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export function AppleButton({ onPress }: SignInButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
      onPress={() => onPress(requestAppleCredential)}
    />
  );
}
