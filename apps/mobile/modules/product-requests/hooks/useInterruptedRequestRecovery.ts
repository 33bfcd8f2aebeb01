import { router } from 'expo-router';
import { useEffect } from 'react';

import { getInterruptedRequest } from '../stores/interruptedRequestStore';

/** Reopens Request Product at launch if the app was destroyed while its camera was open. */
export function useInterruptedRequestRecovery(): void {
  useEffect(() => {
    if (getInterruptedRequest()) router.navigate('/requests/new');
  }, []);
}
