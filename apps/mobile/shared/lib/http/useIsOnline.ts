import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToStatus = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const getIsOnline = (): boolean => onlineManager.isOnline();

/** False while the device has no connection or the most recent call could not reach the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToStatus, getIsOnline);
}
