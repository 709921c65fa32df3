import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_KEY = 'spinwell.queryCache';

/**
 * Increment this when a release cannot read the responses that an earlier release cached. A field
 * that is only added needs no increment, but its readers must accept `undefined`.
 */
const CACHE_FORMAT_VERSION = 1;

/** Queries that no request can restore. They outlive the format version, so their shapes are fixed. */
const USER_CHOICE_KEYS: unknown[] = ['selectedApplianceId', 'weatherLocation'];

type StoredCache = PersistedClient & { formatVersion: number };
type StoredQuery = DehydratedState['queries'][number];

function replaceQueries(
  cache: PersistedClient,
  queries: StoredQuery[],
): StoredCache {
  return {
    ...cache,
    formatVersion: CACHE_FORMAT_VERSION,
    clientState: { queries, mutations: [] },
  };
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The query as its last success, with one page at most: an error is not valid in a later launch. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data)
        ? {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function keepUserChoices(cache: PersistedClient): StoredCache {
  return replaceQueries(
    cache,
    cache.clientState.queries.filter(({ queryKey }) =>
      USER_CHOICE_KEYS.includes(queryKey[0]),
    ),
  );
}

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    throttleTime: 0,
    serialize: cache =>
      JSON.stringify(
        replaceQueries(cache, cache.clientState.queries.map(toStoredQuery)),
      ),
    deserialize(json) {
      const cache: StoredCache = JSON.parse(json);
      return cache.formatVersion === CACHE_FORMAT_VERSION
        ? cache
        : keepUserChoices(cache);
    },
  });
}

export async function discardCachedResponses(): Promise<void> {
  const persister = createCachePersister();
  const cache = await persister.restoreClient();
  if (cache) await persister.persistClient(keepUserChoices(cache));
}

export function createPersistOptions(
  persister: Persister,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    // The cache of another account is discarded on restore.
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
