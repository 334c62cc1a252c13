import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { nextCursor, pagePath } from '@/lib/paging';
import { request } from '@/services/api';
import { queryClient } from '@/services/queryClient';

/** A list that the server gives newest first, a page at a time. `items` is undefined until the first has come. */
export function usePagedList<Item extends { id: string }>(key: QueryKey, path: string, search: Record<string, string>) {
  const query = useInfiniteQuery(
    {
      queryKey: [...key, search],
      queryFn: ({ pageParam }) => request<Item[]>(pagePath(path, { ...search, before: pageParam })),
      initialPageParam: '',
      getNextPageParam: nextCursor,
    },
    queryClient,
  );
  return {
    items: useMemo(() => query.data?.pages.flat(), [query.data]),
    error: query.isFetching ? null : query.error,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    reload: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
