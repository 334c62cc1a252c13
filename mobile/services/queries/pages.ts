import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { nextCursor, pagePath } from '@/lib/paging';
import { NOT_KEPT } from '../session/cache';
import type { Session } from '../session/session';

/** A list that the server gives newest first, a page at a time. A search of it is not kept. */
export function pagesQuery<Item extends { id: string }>(
  { api }: Session,
  key: QueryKey,
  path: string,
  search: Record<string, string> = {},
) {
  const isSearch = Object.values(search).some(Boolean);
  return infiniteQueryOptions({
    queryKey: isSearch ? [...key, ...Object.values(search)] : key,
    queryFn: ({ pageParam }) => api.request<Item[]>(pagePath(path, { ...search, before: pageParam })),
    initialPageParam: '',
    getNextPageParam: nextCursor,
    ...(isSearch && NOT_KEPT),
  });
}

/** A list holds its items whole, so one that was listed opens at once, and offline too. */
export const findListed = <Item extends { id: string }>({ cache }: Session, key: QueryKey, id: string) =>
  cache
    .getQueriesData<InfiniteData<Item[]>>({ queryKey: key })
    .flatMap(([, list]) => list?.pages.flat() ?? [])
    .find((item) => item.id === id);

/** A read that is under way may be older than the news that calls for this one. */
export async function readAfresh({ cache }: Session, queryKey: QueryKey): Promise<void> {
  await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
}
