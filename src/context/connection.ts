import { useSyncExternalStore } from 'react';

import { type ConnectionState, connectionState } from '../api/connectionState';

export function useConnectionState(): ConnectionState {
  return useSyncExternalStore(connectionState.subscribe, connectionState.get);
}

/** False while the network is off or the server is unreachable. */
export function useIsConnected(): boolean {
  return useSyncExternalStore(
    connectionState.subscribe,
    () => connectionState.get() !== 'disconnected',
  );
}
