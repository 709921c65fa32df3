import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import {
  type Persister,
  PersistQueryClientProvider,
} from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAuth } from '../context/AuthContext';
import { createCachePersister, createPersistOptions } from './persistence';
import { createQueryClient } from './queryClient';
import { useDeviceStateListeners } from './useDeviceStateListeners';

type ProviderProps = PropsWithChildren<{ persister: Persister }>;

/** Provides one query client per account. A change of account remounts `children`. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { userId } = useAuth();
  const [persister] = useState(createCachePersister);
  useDeviceStateListeners();

  return userId === null ? (
    <SignedOutProvider persister={persister}>{children}</SignedOutProvider>
  ) : (
    <SignedInProvider key={userId} userId={userId} persister={persister}>
      {children}
    </SignedInProvider>
  );
}

function SignedOutProvider({ persister, children }: ProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void persister.removeClient();
  }, [persister]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

function SignedInProvider({
  userId,
  persister,
  children,
}: ProviderProps & { userId: string }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(persister, userId)}
    >
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}
