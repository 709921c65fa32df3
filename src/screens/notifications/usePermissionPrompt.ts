import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAuth } from '../../context/AuthContext';
import {
  usePushPermission,
  useRequestPushPermission,
} from '../../queries/push';
import { useServerEvent } from '../../queries/serverEvents';

// Android allows a second prompt after a refusal. That one is left for the user to request.
const PROMPTED_STORAGE_KEY = 'spinwell.pushPermissionPrompted';

/** Requests the push permission once, when the user's first start or reservation is accepted. */
export function usePermissionPrompt(): void {
  const { userId } = useAuth();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  async function promptOnce() {
    if (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY)) return;
    await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    requestPermission.mutate();
  }

  useServerEvent(event => {
    if (event.type !== 'command' || permission !== 'undetermined') return;
    const { command } = event;
    const startsRun = command.type === 'start' || command.type === 'reserve';
    if (startsRun && command.status === 'accepted' && command.userId === userId)
      void promptOnce();
  });
}
