import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/shared/lib/platform/platformServices';

const TOKEN_KEY = 'devSessionToken';

/** Stores test logins' tokens unencrypted, because a browser has no keychain. */
export const devTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
