import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { isEventStreamOpen } from '../api/connectionState';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { openReconnectingStream } from '../services/reconnectingStream';
import { appliancesQueryOptions } from './appliances';
import { dispatchServerEvent } from './serverEvents';

/** Keeps the event stream open while the app is in the foreground and has a network. */
export function useEventStream(): void {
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
