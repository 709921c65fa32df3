import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { isPendingCareEdit } from './careEdits';

export const QUERY_CACHE_KEY = 'spinwell.queryCache';

/** Increment this when a release cannot read the data that an earlier release cached. */
const CACHE_FORMAT_VERSION = 1;

/** Stores each query as its last success: an error is not valid in a later launch. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries },
  });
}

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    throttleTime: 0,
    serialize: serializeCache,
  });
}

export function clearPersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(QUERY_CACHE_KEY);
}

export function createPersistOptions(
  persister: Persister,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    // The cache of another account or format version is discarded on restore.
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: isPendingCareEdit,
    },
  };
}
