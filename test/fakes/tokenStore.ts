import type { Session, TokenStore } from '../../src/services/tokenStore';

export function createFakeTokenStore(
  initialSession: Session | null = null,
): TokenStore {
  let session = initialSession;
  return {
    load: async () => session,
    async save(nextSession) {
      session = nextSession;
    },
    async clear() {
      session = null;
    },
  };
}
