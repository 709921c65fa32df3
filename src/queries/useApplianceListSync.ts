import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Appliance } from '../api/generated';
import { appliancesQueryOptions } from './appliances';
import { usePollingInterval } from './polling';

/** Polls the appliance list, and deletes the cached data of each appliance that leaves it. */
export function useApplianceListSync(
  onRemoved: (appliance: Appliance) => void,
): void {
  const queryClient = useQueryClient();
  // This poll also detects, on any screen, that the server is reachable again.
  const { data: appliances } = useQuery({
    ...appliancesQueryOptions,
    refetchOnMount: 'always',
    refetchInterval: usePollingInterval(),
  });
  const previousAppliances = useRef(appliances);

  const handleRemoval = useEffectEvent((appliance: Appliance) => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[1] === appliance.id,
    });
    void queryClient.resetQueries({ queryKey: ['notifications'] });
    onRemoved(appliance);
  });

  useEffect(() => {
    for (const appliance of previousAppliances.current ?? []) {
      if (!appliances?.some(({ id }) => id === appliance.id))
        handleRemoval(appliance);
    }
    previousAppliances.current = appliances;
  }, [appliances]);
}
