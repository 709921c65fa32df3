import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from '../api/generated';
import { storeStatus } from './status';

type ServerEventHandler = (event: ServerEvent) => void;

const handlers = new Set<ServerEventHandler>();

/** Calls `handler` for each server event, after the event has been applied to the query cache. */
export function useServerEvent(handler: ServerEventHandler): void {
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener: ServerEventHandler = event => handleEvent(event);
    handlers.add(listener);
    return () => {
      handlers.delete(listener);
    };
  }, []);
}

/**
 * `invalidateQueries` restarts a request in flight only if its query is active and has data. Any
 * other response may predate the change, so its query is invalidated again after it.
 */
function refetchChangedQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  for (const query of fetchingQueries) {
    if (query.isActive() && query.state.data !== undefined) continue;
    const invalidateQuery = () =>
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    void query.promise?.then(invalidateQuery, invalidateQuery);
  }
  void queryClient.invalidateQueries(filters);
}

function updateCache(queryClient: QueryClient, event: ServerEvent) {
  switch (event.type) {
    case 'ready':
      refetchChangedQueries(queryClient, {
        predicate: ({ meta, state }) =>
          !meta?.ignoresEvents || state.status === 'error',
      });
      break;
    case 'status':
      storeStatus(queryClient, event.status);
      break;
    case 'notification':
      refetchChangedQueries(queryClient, { queryKey: ['notifications'] });
      break;
    case 'changed':
      refetchChangedQueries(queryClient, {
        queryKey: [event.resource],
        // A key without an appliance id, such as the appliance list, covers every appliance.
        predicate: ({ queryKey }) =>
          event.applianceId === null ||
          queryKey.length === 1 ||
          queryKey[1] === event.applianceId,
      });
      break;
  }
}

export function dispatchServerEvent(
  queryClient: QueryClient,
  event: ServerEvent,
): void {
  updateCache(queryClient, event);
  handlers.forEach(handler => handler(event));
}
