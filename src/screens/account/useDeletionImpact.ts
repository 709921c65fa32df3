import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Appliance } from '../../api/generated';
import { appliancesQueryOptions } from '../../queries/appliances';
import { membersQueryOptions } from '../../queries/members';

export interface AffectedAppliance {
  appliance: Appliance;
  sharedUserNames: string[];
}

/** The owned appliances and their shared users, never from a cache that could omit a new member. */
export function useDeletionImpact() {
  const queryClient = useQueryClient();

  async function fetchAffectedAppliance(
    appliance: Appliance,
  ): Promise<AffectedAppliance> {
    const members = await queryClient.fetchQuery({
      ...membersQueryOptions(appliance.id),
      staleTime: 0,
    });
    const sharedUsers = members.filter(({ role }) => role === 'shared');
    return {
      appliance,
      sharedUserNames: sharedUsers.map(({ displayName }) => displayName),
    };
  }

  return useQuery({
    queryKey: ['deletionImpact'],
    async queryFn() {
      const appliances = await queryClient.fetchQuery({
        ...appliancesQueryOptions,
        staleTime: 0,
      });
      return Promise.all(
        appliances
          .filter(({ role }) => role === 'owner')
          .map(fetchAffectedAppliance),
      );
    },
    gcTime: 0,
    meta: { isTransient: true },
  });
}
