import { EventEmitter } from 'node:events';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
} from 'react-native';

/** Drives the mocked native modules that report the phone's state. */
export function createPhone() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  let networkState = { isConnected: true } as NetInfoState;

  // A native animation never updates the rendered opacity in Jest, so its content would stay invisible.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      emitter.on(type, listener);
      return { remove: () => emitter.off(type, listener) };
    });
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    emitter.on('network', listener);
    listener(networkState);
    return () => emitter.off('network', listener);
  });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, handler) => {
      backHandlers.unshift(handler);
      return {
        remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1),
      };
    });

  return {
    setNetworkConnected(isConnected: boolean) {
      networkState = { isConnected } as NetInfoState;
      emitter.emit('network', networkState);
    },
    setAppState(appState: AppStateStatus) {
      AppState.currentState = appState;
      emitter.emit('change', appState);
    },
    pressHardwareBack() {
      backHandlers.some(handler => handler());
    },
  };
}
