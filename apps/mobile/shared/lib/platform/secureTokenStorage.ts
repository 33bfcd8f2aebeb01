import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './platformServices';

const TOKEN_KEY = 'sessionToken';

// iOS may prewarm the app while the phone is locked, so the token must be readable then.
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
