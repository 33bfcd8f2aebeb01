import { registerApp } from '@/shell/registerApp';

import './browserPreview.css';
import { devCamera } from './camera/devCamera';
import { devTokenStorage } from './devTokenStorage';
import { getDevApiUrl } from './getDevApiUrl';
import { TestLoginPicker } from './TestLoginPicker';

registerApp({
  apiUrl: getDevApiUrl(),
  tokenStorage: devTokenStorage,
  SignInButton: TestLoginPicker,
  camera: devCamera,
  reportError: console.error,
});
