import { useQuery } from '@tanstack/react-query';

import { type Appliance, listAppliances, listMembers } from '../api/generated';

export interface AffectedAppliance {
  appliance: Appliance;
  sharedUserNames: string[];
}

async function fetchAffectedAppliance(
  appliance: Appliance,
): Promise<AffectedAppliance> {
  const { data: members } = await listMembers({ path: { id: appliance.id } });
  const sharedUsers = members.filter(({ role }) => role === 'shared');
  return {
    appliance,
    sharedUserNames: sharedUsers.map(({ displayName }) => displayName),
  };
}

/** The owned appliances and their shared users. Not cached, so that no new member is omitted. */
export function useDeletionImpact() {
  return useQuery({
    queryKey: ['deletionImpact'],
    async queryFn() {
      const { data: appliances } = await listAppliances();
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
