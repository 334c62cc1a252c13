import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { nextCursor, pagePath } from '@/lib/paging';
import { NOT_KEPT, restoreQueries } from '../session/cache';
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

/** Puts news from the server into what is held under a key, on the disk too, with no request unless one is under way. */
export async function amend<Data>(session: Session, queryKey: QueryKey, alter: (held: Data) => Data): Promise<void> {
  await restoreQueries(session, [queryKey]);
  session.cache.setQueriesData<Data>({ queryKey }, (held) => {
    const altered = held && alter(held);
    // Whatever is set is written to the disk again.
    return isEqual(altered, held) ? undefined : altered;
  });
  void session.cache.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

/** To take the item out, `alter` gives an empty list. */
export const amendListed = <Item extends { id: string }>(
  session: Session,
  key: QueryKey,
  id: string,
  alter: (held: Item) => Item | [],
) =>
  amend<InfiniteData<Item[]>>(session, key, (list) => ({
    ...list,
    pages: list.pages.map((page) => page.flatMap((item) => (item.id === id ? alter(item) : item))),
  }));
