import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { configureApiClient } from '../api/client';
import type { Session } from '../services/tokenStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type Auth = {
  userId: string | null;
  token: string | null;
  /** True after the server rejected the token, until the next sign-in. */
  isSessionExpired: boolean;
  startSession: (response: {
    token: string;
    user: { id: string };
  }) => Promise<void>;
  /** Signs out on this phone only; it sends no request. */
  endSession: () => Promise<void>;
};

const AuthContext = createContext<Auth | null>(null);
AuthContext.displayName = 'AuthContext';

export function AuthProvider({ children }: { children: ReactNode }) {
  const { apiUrl, tokenStore } = useServices();
  // Undefined until the stored session has been read.
  const [session, setSession] = useState<Session | null>();
  const [isSessionExpired, setIsSessionExpired] = useState(false);
  const token = session?.token ?? null;
  const userId = session?.userId ?? null;

  useEffect(() => {
    tokenStore.load().then(setSession, () => setSession(null));
  }, [tokenStore]);

  const startSession = useCallback<Auth['startSession']>(
    async response => {
      const nextSession = { token: response.token, userId: response.user.id };
      await tokenStore.save(nextSession);
      setIsSessionExpired(false);
      setSession(nextSession);
    },
    [tokenStore],
  );

  const endSession = useCallback(() => {
    setSession(null);
    return tokenStore.clear();
  }, [tokenStore]);

  // A layout effect runs before the effects in which descendants send their first requests.
  useLayoutEffect(() => {
    configureApiClient({
      apiUrl,
      token,
      onSessionExpired() {
        setIsSessionExpired(true);
        void endSession();
      },
    });
  }, [apiUrl, token, endSession]);

  const auth = useMemo(
    () => ({ userId, token, isSessionExpired, startSession, endSession }),
    [userId, token, isSessionExpired, startSession, endSession],
  );

  if (session === undefined) return null;
  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext);
}

/** For components that render only while signed in. */
export function useUserId(): string {
  const { userId } = useAuth();
  if (userId === null) throw new Error('useUserId requires a session');
  return userId;
}
