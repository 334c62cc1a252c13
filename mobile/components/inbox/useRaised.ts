import { useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { PAGE_SIZE } from '@/lib/paging';

/** A badge must not count something that is too far down to find. */
export const pastFirstPage = (listed: { id: string }[] = [], ids: string[]) =>
  listed.length < PAGE_SIZE ? [] : ids.filter((id) => !listed.slice(0, PAGE_SIZE).some((item) => item.id === id));

/** The list with these items first, whether or not their page has been loaded. */
export function useRaised<Item extends { id: string }>(
  listed: Item[] | undefined,
  ids: string[],
  queryOf: (id: string) => UseQueryOptions<Item, Error, Item, string[]>,
) {
  const unique = [...new Set(ids)];
  const raised = useQueries({ queries: unique.map(queryOf) }).flatMap(
    ({ data }, index) => listed?.find(({ id }) => id === unique[index]) ?? data ?? [],
  );
  return raised.length > 0 ? [...raised, ...(listed ?? []).filter(({ id }) => !ids.includes(id))] : listed;
}
