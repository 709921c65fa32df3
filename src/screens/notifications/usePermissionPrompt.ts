import AsyncStorage from '@react-native-async-storage/async-storage';
import { useRef } from 'react';

import {
  usePushPermission,
  useRequestPushPermission,
} from '../../queries/push';
import { useServerEvent } from '../../queries/serverEvents';

// Android allows a second prompt after a refusal. That one is left for the user to request.
const PROMPTED_STORAGE_KEY = 'spinwell.pushPermissionPrompted';

/**
 * Requests the push permission once, when the open app first receives a run or a reservation.
 * Whoever started it does not matter: some members only ever use the panel.
 */
export function usePermissionPrompt(): void {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  // A second status event can arrive before the storage has answered.
  const hasCheckedStorage = useRef(false);

  async function promptOnce() {
    if (hasCheckedStorage.current) return;
    hasCheckedStorage.current = true;
    if (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY)) return;
    await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    requestPermission.mutate();
  }

  useServerEvent(event => {
    if (event.type !== 'status' || permission !== 'undetermined') return;
    const { state } = event.status;
    if (state === 'running' || state === 'reserved') void promptOnce();
  });
}
