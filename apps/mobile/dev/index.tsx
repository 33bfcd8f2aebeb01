import { registerApp } from '@/shell/registerApp';

import { devTokenStorage } from './devTokenStorage';
import { getDevApiUrl } from './getDevApiUrl';
import { TestLoginPicker } from './TestLoginPicker';

registerApp({
  apiUrl: getDevApiUrl(),
  tokenStorage: devTokenStorage,
  SignInButton: TestLoginPicker,
  reportError: console.error,
});
