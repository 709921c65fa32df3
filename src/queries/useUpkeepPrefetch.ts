import { useQueries } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import type { Appliance } from '../api/generated';
import { hasFeature } from '../utils/hasFeature';
import { useAppliances } from './appliances';
import { careRemindersQueryOptions } from './careReminders';
import { ordersQueryOptions } from './orders';
import { purchaseSettingsQueryOptions } from './purchaseSettings';
import { statusQueryOptions } from './status';

function listUpkeepQueries(appliance: Appliance) {
  return [
    ...(hasFeature(appliance, 'careNotice')
      ? [careRemindersQueryOptions(appliance.id)]
      : []),
    ...(hasFeature(appliance, 'ordering')
      ? [
          statusQueryOptions(appliance.id),
          ordersQueryOptions(appliance.id),
          purchaseSettingsQueryOptions(appliance),
        ]
      : []),
  ];
}

/**
 * Caches the data of every appliance's Care reminders and Supplies screens, so
 * that they open offline. The queries stay observed, so events refetch them.
 */
export function useUpkeepPrefetch(): void {
  const { data = [] } = useAppliances();
  // Starts one render late, so that Home's requests are sent first.
  const hasStarted = useDeferredValue(data.length > 0, false);
  const appliances = hasStarted ? data : [];
  useQueries({
    queries: appliances
      .flatMap(listUpkeepQueries)
      .map(options => ({ ...options, notifyOnChangeProps: [] })),
  });
}
