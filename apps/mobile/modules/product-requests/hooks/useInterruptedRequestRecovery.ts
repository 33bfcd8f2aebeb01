import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { getInterruptedRequest } from '../stores/interruptedRequestStore';

/** Reopens Request Product at launch if the app was destroyed while its camera was open. */
export function useInterruptedRequestRecovery(): void {
  // The imported `router` object throws until the first render has finished.
  const router = useRouter();

  useEffect(() => {
    if (getInterruptedRequest()) router.navigate('/requests/new');
  }, [router]);
}
