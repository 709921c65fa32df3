import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel } from 'axios';

import { connectionState } from './connectionState';
import { toApiError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

type ApiClientOptions = {
  apiUrl: string;
  token: string | null;
  onSessionExpired: () => void;
};

/**
 * Gives the generated client a new axios instance. Each session has its own, so a late 401 from
 * an earlier session cannot end the current one.
 */
export function configureApiClient({
  apiUrl,
  token,
  onSessionExpired,
}: ApiClientOptions): void {
  const instance = create({
    timeout: REQUEST_TIMEOUT_MS,
    headers: {
      // Otherwise axios labels a POST without a body as a form, which the server refuses.
      'Content-Type': false,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const isCurrentInstance = () => client.getConfig().axios === instance;
  const requestsSentOnline = new WeakSet<object>();

  function handleServerReply(requestConfig: object) {
    // A response can be handled just after the network that carried it was lost.
    const precedesNetworkLoss =
      requestsSentOnline.has(requestConfig) && !onlineManager.isOnline();
    if (!precedesNetworkLoss) connectionState.set('connected');
  }

  instance.interceptors.request.use(config => {
    if (onlineManager.isOnline()) requestsSentOnline.add(config);
    return config;
  });

  instance.interceptors.response.use(
    response => {
      if (isCurrentInstance()) handleServerReply(response.config);
      return response;
    },
    (cause: unknown) => {
      if (isCancel(cause)) throw cause;
      const error = toApiError(cause);
      if (!isCurrentInstance()) throw error;

      if (error.code === 'noConnection' || error.code === 'serviceUnavailable')
        connectionState.set('disconnected');
      else if (isAxiosError(cause) && cause.config)
        handleServerReply(cause.config);
      if (token && error.code === 'unauthenticated') onSessionExpired();
      throw error;
    },
  );

  client.setConfig({ axios: instance, baseURL: apiUrl });
}
