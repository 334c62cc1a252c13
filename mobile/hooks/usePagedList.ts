import { useInfiniteQuery } from '@tanstack/react-query';
import type { pagesQuery } from '@/services/queries/pages';

/** `items` is undefined until the first page has come. */
export function usePagedList<Item extends { id: string }>(options: ReturnType<typeof pagesQuery<Item>>) {
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery(options);
  return {
    items: data?.pages.flat(),
    error: isFetching ? null : error,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    reload: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
