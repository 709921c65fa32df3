import { createStore } from '../utils/createStore';

/** `disconnected` lasts from a lost network or an unanswered request until the server's next reply. */
export const connectionState = createStore<'connected' | 'disconnected'>(
  'connected',
);

export const isEventStreamOpen = createStore(false);
