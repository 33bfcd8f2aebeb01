import type { PlatformServices } from '@/shared/lib/platform/platformServices';

import { useSessionStore } from '../stores/sessionStore';

/** Loads the stored user's token. Call it after the session store has hydrated. */
export async function restoreToken({ tokenStorage, reportError }: PlatformServices): Promise<void> {
  try {
    if (useSessionStore.getState().user) {
      useSessionStore.setState({ token: await tokenStorage.readToken() });
    } else {
      // The iOS keychain outlives an uninstall, and a new install must start as a guest.
      await tokenStorage.deleteToken();
    }
  } catch (error) {
    reportError(error);
  }
}

/** Writes each change of the token to `tokenStorage`. Returns the unsubscribe function. */
export function persistTokenChanges({ tokenStorage, reportError }: PlatformServices): () => void {
  return useSessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    (token ? tokenStorage.saveToken(token) : tokenStorage.deleteToken()).catch(reportError);
  });
}
