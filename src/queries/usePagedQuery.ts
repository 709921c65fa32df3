import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';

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
