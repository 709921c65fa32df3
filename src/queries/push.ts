import {
  type QueryState,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';

import { registerPushToken } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import type { PushToken } from '../services/pushGateway';
import { is24HourClock } from '../utils/formatTime';

const PERMISSION_KEY = ['pushPermission'];
const TOKEN_KEY = ['pushToken'];
const DEVICE_STATE_META = { isTransient: true, ignoresEvents: true };
const RETRY_INTERVAL_MS = 10_000;

function getRetryInterval({ state }: { state: Pick<QueryState, 'status'> }) {
  return state.status === 'error' ? RETRY_INTERVAL_MS : false;
}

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
 * failed one runs again on an interval, on reconnect and on foreground.
 */
export function usePushTokenRegistration(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  const { data: token } = useQuery({
    queryKey: TOKEN_KEY,
    queryFn: () => pushGateway.registerToken(),
    staleTime: millisecondsInDay,
    refetchInterval: getRetryInterval,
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
  async function sendToken(pushToken: PushToken): Promise<number> {
    const body = {
      ...pushToken,
      timeZone: getCalendars()[0].timeZone ?? undefined,
      uses24HourClock: is24HourClock(),
    };
    const request = Promise.allSettled([previousRequest.current]).then(() =>
      registerPushToken({ body }),
    );
    previousRequest.current = request;
    return (await request).status;
  }

  useQuery({
    queryKey: ['pushTokenRegistration', token],
    queryFn: token ? () => sendToken(token) : skipToken,
    // The zone and the clock format can change while the app is in the background.
    staleTime: 0,
    refetchInterval: getRetryInterval,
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
