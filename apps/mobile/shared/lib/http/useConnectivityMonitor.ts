import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getHealth } from '@/shared/lib/generated';

import { useIsOnline } from './useIsOnline';

const HEALTH_POLL_INTERVAL_MS = 5_000;

/** Follows the device's connection, and polls the server while offline to detect its return. */
export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    // NetInfo's own reachability test would poll a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      onlineManager.setOnline(isConnected !== false);
    });
  }, []);

  useEffect(() => {
    if (isOnline) return;
    // The response interceptor updates the status, so the result is not needed here.
    const interval = setInterval(
      () => void getHealth({ throwOnError: false }),
      HEALTH_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isOnline]);
}
