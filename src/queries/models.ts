import { useQuery } from '@tanstack/react-query';

import { listModels } from '../api/generated';
import { CATALOG_QUERY_OPTIONS } from './courses';

export function useModels() {
  return useQuery({
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['models'],
    queryFn: async () => (await listModels()).data,
  });
}
