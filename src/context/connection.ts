import { useSyncExternalStore } from 'react';

import { connectionState } from '../api/connectionState';

/** False while the network is off or the server is unreachable. */
export function useIsConnected(): boolean {
  return useSyncExternalStore(
    connectionState.subscribe,
    () => connectionState.get() === 'connected',
  );
}
