import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useRef } from 'react';

import { registerPushToken } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import type { PushToken } from '../services/pushGateway';

const PERMISSION_KEY = ['pushPermission'];
const TOKEN_KEY = ['pushToken'];
const DEVICE_STATE_META = { isTransient: true, ignoresEvents: true };

export function usePushPermission() {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    // The user can change it in the system settings while the app is in the background.
    staleTime: 0,
    meta: DEVICE_STATE_META,
  }).data;
}

export function useRequestPushPermission() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: permission =>
      queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}

/**
 * Keeps this phone's token registered for the session. Both steps are idempotent queries, so a
 * failed one runs again on reconnect and on foreground.
 */
export function usePushTokenRegistration(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  const { data: token } = useQuery({
    queryKey: TOKEN_KEY,
    queryFn: () => pushGateway.registerToken(),
    staleTime: millisecondsInDay,
    meta: DEVICE_STATE_META,
  });

  // `registerToken` itself emits this event, so the handler must not refetch the token.
  useEffect(
    () =>
      pushGateway.onTokenChange(newToken =>
        queryClient.setQueryData(TOKEN_KEY, newToken),
      ),
    [pushGateway, queryClient],
  );

  const previousRequest = useRef<Promise<unknown>>(Promise.resolve());

  /** One request at a time: otherwise the server could store a rotated token's predecessor last. */
  async function sendToken(body: PushToken): Promise<number> {
    const request = Promise.allSettled([previousRequest.current]).then(() =>
      registerPushToken({ body }),
    );
    previousRequest.current = request;
    return (await request).status;
  }

  useQuery({
    queryKey: ['pushTokenRegistration', token],
    queryFn: token ? () => sendToken(token) : skipToken,
    staleTime: millisecondsInDay,
    meta: DEVICE_STATE_META,
  });
}

/**
 * For the signed-out app. After a sign-out that did not reach the server, the session there still
 * has this phone's token. As a query, a failed attempt runs again on reconnect and on foreground.
 */
export function usePushTokenRemoval(): void {
  const { pushGateway } = useServices();
  useQuery({
    queryKey: ['pushTokenRemoval'],
    queryFn: () => pushGateway.unregisterToken().then(() => null),
    staleTime: Infinity,
  });
}
