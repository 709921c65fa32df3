import { useSyncExternalStore } from 'react';

import { isEventStreamOpen } from '../api/connectionState';
import { useIsConnected } from '../context/connection';

// A server crash can lose an event, so polling continues while the stream is open.
const STREAM_OPEN_INTERVAL_MS = 60_000;
const STREAM_CLOSED_INTERVAL_MS = 5000;

/** React Query suspends an interval while the app is in the background. */
export function usePollingInterval(): number {
  const isStreamOpen = useSyncExternalStore(
    isEventStreamOpen.subscribe,
    isEventStreamOpen.get,
  );
  const isConnected = useIsConnected();
  return isStreamOpen && isConnected
    ? STREAM_OPEN_INTERVAL_MS
    : STREAM_CLOSED_INTERVAL_MS;
}
