import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function flattenPages<Item>({
  pages,
}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** A cursor-paged list whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
) {
  const queryClient = useQueryClient();

  // A refetch requests every cached page in sequence, so a list reopens with its first page only.
  const dropLaterPages = useEffectEvent(() => {
    const data = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
    if (!data || data.pages.length === 1) return;
    queryClient.setQueryData(
      queryKey,
      {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      },
      { updatedAt: 0 },
    );
  });
  useEffect(() => dropLaterPages(), []);

  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (await fetchPage(pageParam ?? undefined)).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
