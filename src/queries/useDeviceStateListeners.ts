import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { connectionState } from '../api/connectionState';

// The default polls a third-party address; the API's own replies show whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

function handleAppStateChange(appState: AppStateStatus) {
  // iOS reports `inactive` under system dialogs, while the app is still visible.
  focusManager.setFocused(appState !== 'background');
  // iOS does not report a network change that happened in the background.
  if (appState === 'active') void NetInfo.refresh();
}

/** Reports the phone's network and foreground state to React Query and the connection state. */
export function useDeviceStateListeners(): void {
  useEffect(() => {
    // Assumed until a request fails, so that a launch does not flash "No connection".
    connectionState.set('connected');
    handleAppStateChange(AppState.currentState);
    const appStateSubscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      onlineManager.setOnline(isOnline);
      if (!isOnline) connectionState.set('disconnected');
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeNetInfo();
    };
  }, []);
}
