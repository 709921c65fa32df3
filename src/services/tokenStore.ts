import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;

export interface TokenStore {
  /** Rejects when the stored value is unreadable. */
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export const SESSION_KEY = 'spinwell.session';

export function createTokenStore(): TokenStore {
  return {
    async load() {
      const json = await SecureStore.getItemAsync(SESSION_KEY);
      return json === null ? null : sessionSchema.parse(JSON.parse(json));
    },
    save: session =>
      SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
  };
}
