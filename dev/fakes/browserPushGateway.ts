import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type {
  PushGateway,
  PushPermission,
} from '../../src/services/pushGateway';

/** Set this storage key to `undetermined` or `denied` to preview those states. */
const PERMISSION_STORAGE_KEY = 'dev.pushPermission';

const ignoreEvents = () => () => {};

/**
 * For the browser and Expo Go, which have no remote push. The dev server prints each push for
 * this token, and the app receives the notification through its event stream.
 */
export function createBrowserPushGateway(): PushGateway {
  const token = `preview-${randomUUID()}`;

  async function getPermission(): Promise<PushPermission> {
    const storedValue = await AsyncStorage.getItem(PERMISSION_STORAGE_KEY);
    return storedValue === 'undetermined' || storedValue === 'denied'
      ? storedValue
      : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'denied') return 'denied';
      await AsyncStorage.removeItem(PERMISSION_STORAGE_KEY);
      return 'granted';
    },
    registerToken: () => Promise.resolve({ platform: 'android', token }),
    unregisterToken: () => Promise.resolve(),
    onTokenChange: ignoreEvents,
    onNotification: ignoreEvents,
    onNotificationOpen: ignoreEvents,
  };
}
