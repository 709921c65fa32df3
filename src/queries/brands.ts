import { useQuery } from '@tanstack/react-query';

import { listBrands } from '../api/generated';

export function useBrands() {
  return useQuery({
    queryKey: ['brands'],
    queryFn: async () => (await listBrands()).data,
    meta: { ignoresEvents: true },
  });
}
