import { router } from 'expo-router';

/** Closes the current screen, or opens Search when a deep link left no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
