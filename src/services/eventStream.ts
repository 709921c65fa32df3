import EventSource from 'react-native-sse';

import type { ServerEvent } from '../api/generated';

export type EventStreamOptions = {
  url: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onError: () => void;
};

export interface EventStream {
  /** Opens one connection and returns the function that closes it. */
  open(options: EventStreamOptions): () => void;
}

const REOPEN_DELAY_MS = 1000;

export function createEventStream(): EventStream {
  return {
    open({ url, token, onEvent, onError }) {
      const source = new EventSource(url, {
        headers: { Authorization: `Bearer ${token}` },
        lineEndingCharacter: '\n',
        timeoutBeforeConnection: 0,
        // The library emits no event when the server ends the response; it reopens after this delay.
        pollingInterval: REOPEN_DELAY_MS * (1 + Math.random()),
      });
      source.addEventListener('message', ({ data }) => {
        if (data) onEvent(JSON.parse(data));
      });
      // Deferred because the library schedules its own retry after this listener returns, and
      // only a later close() cancels that retry.
      source.addEventListener('error', () => queueMicrotask(onError));
      return () => source.close();
    },
  };
}
