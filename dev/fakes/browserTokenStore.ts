import {
  SESSION_KEY,
  sessionSchema,
  type TokenStore,
} from '../../src/services/tokenStore';

/** A browser has no secure store. */
export function createBrowserTokenStore(): TokenStore {
  return {
    async load() {
      const json = localStorage.getItem(SESSION_KEY);
      return json === null ? null : sessionSchema.parse(JSON.parse(json));
    },
    save: async session =>
      localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  };
}
