import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {
  createCachePersister,
  createPersistOptions,
  discardCachedResponses,
  QUERY_CACHE_KEY,
} from './persistence';

const USER_CHOICES = {
  selectedApplianceId: 'appliance-2',
  weatherLocation: { name: 'Osaka', lat: 34.7, lon: 135.5 },
};

function createOptions() {
  return {
    ...createPersistOptions(createCachePersister(), 'user-1'),
    queryClient: new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity } },
    }),
  };
}

async function saveCache(dataByKey) {
  const options = createOptions();
  for (const [key, data] of Object.entries(dataByKey))
    options.queryClient.setQueryData([key], data);
  await persistQueryClientSave(options);
}

async function restoreCache() {
  const options = createOptions();
  await persistQueryClientRestore(options);
  return Object.fromEntries(
    options.queryClient.getQueriesData({}).map(([[key], data]) => [key, data]),
  );
}

it('stores a paged list with its first page only', async () => {
  await saveCache({
    runs: { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
  });

  expect(await restoreCache()).toEqual({
    runs: { pages: ['first'], pageParams: [null] },
  });
});

it('restores only the user choices from another format version', async () => {
  await saveCache({ ...USER_CHOICES, appliances: [] });
  const cache = JSON.parse(await AsyncStorage.getItem(QUERY_CACHE_KEY));
  await AsyncStorage.setItem(
    QUERY_CACHE_KEY,
    JSON.stringify({ ...cache, formatVersion: 0 }),
  );

  expect(await restoreCache()).toEqual(USER_CHOICES);
});

it('keeps the user choices in discardCachedResponses', async () => {
  await saveCache({ ...USER_CHOICES, appliances: [] });

  await discardCachedResponses();

  expect(await restoreCache()).toEqual(USER_CHOICES);
});
