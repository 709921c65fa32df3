import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Appliance } from '../api/generated';
import { appliancesQueryOptions, useAppliances } from './appliances';
import { usePollingInterval } from './polling';

/** Calls `onRemoved` for each appliance that leaves the appliance list. */
export function useApplianceRemoval(
  onRemoved: (appliance: Appliance) => void,
): void {
  const { data: appliances } = useAppliances();
  const previousAppliances = useRef(appliances);
  const handleRemoval = useEffectEvent(onRemoved);

  useEffect(() => {
    for (const appliance of previousAppliances.current ?? []) {
      if (!appliances?.some(({ id }) => id === appliance.id))
        handleRemoval(appliance);
    }
    previousAppliances.current = appliances;
  }, [appliances]);
}

/** Polls the appliance list, and deletes the cached data of each appliance that leaves it. */
export function useApplianceListSync(): void {
  const queryClient = useQueryClient();
  // This poll also detects, on any screen, that the server is reachable again.
  useQuery({
    ...appliancesQueryOptions,
    refetchOnMount: 'always',
    refetchInterval: usePollingInterval(),
  });

  useApplianceRemoval(appliance => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[1] === appliance.id,
    });
    void queryClient.resetQueries({ queryKey: ['notifications'] });
  });
}
