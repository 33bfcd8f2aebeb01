import { render } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { Platform, Pressable } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import { pressButton } from '@/test/interactions';

import { PlatformSignInButton } from '.';
import type { SignInButtonProps } from '../platformServices';
import { AppleButton } from './AppleButton';
import { GoogleButton } from './GoogleButton';

function MockNativeButton({ onPress }: { onPress: () => void }) {
  return <Pressable role="button" aria-label="Native button" onPress={onPress} />;
}

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: MockNativeButton,
  signInAsync: jest.fn(),
}));

// Only the native layer is replaced, so the Google library's own JavaScript runs.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  };
  return {
    NitroModules: { createHybridObject: () => hybridObject },
    getHostComponent: () => MockNativeButton,
    callback: (handler: unknown) => handler,
  };
});

jest.mock('@/shared/lib/readAppConfig', () => ({
  readAppConfig: () => ({ googleClientId: 'web-client-id' }),
}));

const appleSignIn = signInAsync as jest.Mock;
const googleModule = NitroModules.createHybridObject('NitroGoogleSignin') as unknown as {
  configure: jest.Mock;
  presentExplicitSignIn: jest.Mock;
};

async function requestCredential(SignInButton: ComponentType<SignInButtonProps>) {
  const onPress = jest.fn();
  await render(<SignInButton onPress={onPress} />);
  await pressButton('Native button');
  return onPress.mock.lastCall[0]();
}

test('iOS uses Apple and Android uses Google', () => {
  expect(PlatformSignInButton).toBe(Platform.select({ ios: AppleButton, android: GoogleButton }));
});

describe('Apple', () => {
  test('gives the identity token and the given name', async () => {
    const fullName = { givenName: 'Maya', familyName: 'Rao' };
    appleSignIn.mockResolvedValue({ identityToken: 'jwt', fullName });

    expect(await requestCredential(AppleButton)).toEqual({
      provider: 'apple',
      identityToken: 'jwt',
      displayName: 'Maya',
    });
  });

  test('gives null when the dialog is dismissed', async () => {
    appleSignIn.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await requestCredential(AppleButton)).toBeNull();
  });
});

describe('Google', () => {
  test('gives an identity token for the configured client, and the given name', async () => {
    const data = { idToken: 'jwt', user: { givenName: 'Maya', name: 'Maya Rao' } };
    googleModule.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });

    expect(await requestCredential(GoogleButton)).toEqual({
      provider: 'google',
      identityToken: 'jwt',
      displayName: 'Maya',
    });
    expect(googleModule.configure).toHaveBeenCalledWith({ webClientId: 'web-client-id' });
  });

  test('gives null when the dialog is dismissed', async () => {
    googleModule.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential(GoogleButton)).toBeNull();
  });

  test('fails when the device has no credential', async () => {
    const response = { type: 'noSavedCredentialFound', data: null };
    googleModule.presentExplicitSignIn.mockResolvedValue(response);

    await expect(requestCredential(GoogleButton)).rejects.toThrow('noSavedCredentialFound');
  });
});
