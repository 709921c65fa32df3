import { createStore } from '../utils/createStore';

/** `connecting` lasts from launch, foreground or a network change until the server's first reply. */
export type ConnectionState = 'connecting' | 'connected' | 'disconnected';

export const connectionState = createStore<ConnectionState>('connecting');

export const isEventStreamOpen = createStore(false);
