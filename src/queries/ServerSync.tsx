import {
  focusManager,
  onlineManager,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { isEventStreamOpen } from '../api/connectionState';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { openReconnectingStream } from '../services/reconnectingStream';
import { appliancesQueryOptions } from './appliances';
import { usePollingInterval } from './polling';
import { dispatchServerEvent } from './serverEvents';

/** Keeps the signed-in account's cache equal to the server's data. Renders nothing. */
export function ServerSync() {
  // This poll also detects that the server is reachable again, on any screen.
  const { data: appliances } = useQuery({
    ...appliancesQueryOptions,
    refetchOnMount: 'always',
    refetchInterval: usePollingInterval(),
  });
  useEventStream();

  const queryClient = useQueryClient();
  const previousAppliances = useRef(appliances);
  useEffect(() => {
    for (const { id } of previousAppliances.current ?? []) {
      if (appliances?.some(appliance => appliance.id === id)) continue;
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey[1] === id,
      });
      void queryClient.resetQueries({ queryKey: ['notifications'] });
    }
    previousAppliances.current = appliances;
  }, [appliances, queryClient]);

  return null;
}

function useEventStream() {
  const { apiUrl, eventStream } = useServices();
  const { token } = useAuth();
  const queryClient = useQueryClient();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );

  useEffect(() => {
    if (!token || !isForeground || !isOnline) return;

    const closeStream = openReconnectingStream(eventStream, {
      url: `${apiUrl}/events`,
      token,
      onEvent(event) {
        isEventStreamOpen.set(true);
        dispatchServerEvent(queryClient, event);
      },
      onError() {
        isEventStreamOpen.set(false);
        // A request tells a stream failure from an unreachable server or a revoked token.
        void queryClient.invalidateQueries(appliancesQueryOptions, {
          cancelRefetch: false,
        });
      },
    });

    return () => {
      closeStream();
      isEventStreamOpen.set(false);
    };
  }, [apiUrl, eventStream, isForeground, isOnline, queryClient, token]);
}
