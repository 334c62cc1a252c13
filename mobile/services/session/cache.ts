import { QueryCache, QueryClient, hydrate, type QueryKey } from '@tanstack/react-query';
import { isPassing } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import type { DiskCopy } from './diskCopy';

const RETRY_EVERY_MS = 10_000;

/** A key is a list of strings. Its hash names its row on the disk too. */
export const rowNameOf = (key: QueryKey) => key.map((part) => encodeURIComponent(String(part))).join('/');

/** Every query is kept on the disk, unless it takes these options. */
export const NOT_KEPT = { persister: undefined, gcTime: 0 };

export function createCache({ persister }: DiskCopy): QueryClient {
  const queryCache = new QueryCache({ onError: logError });
  // The persister saves what a query fetches, but not what is put into it.
  queryCache.subscribe((event) => {
    const isPut = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isPut && event.query.options.persister) void persister.persistQuery(event.query);
  });
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        queryKeyHashFn: rowNameOf,
        persister: persister.persisterFn,
        gcTime: Infinity,
        // With 0, what was read before the phone's clock was put back would count as fresh.
        staleTime: -Infinity,
        // "Offline" is for our own requests to decide, and events.ts says when to read again.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        // A failure shows at once, and its screen goes on trying.
        retry: false,
        refetchInterval: ({ state }) => isPassing(state.error) && RETRY_EVERY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: logError },
    },
  });
}

/** The keys of the saved queries that lie under `key`. */
export async function keysOnDisk({ disk }: { disk: DiskCopy }, key: QueryKey): Promise<QueryKey[]> {
  const names = (await disk.names()).filter((name) => name.startsWith(`${rowNameOf(key)}/`));
  return names.map((name) => name.split('/').map(decodeURIComponent));
}

/** Reads these queries from the disk now, where they would otherwise wait to be asked for. */
export async function restoreQueries({ cache, disk }: { cache: QueryClient; disk: DiskCopy }, keys: QueryKey[]) {
  const isMissing = (key: QueryKey) => cache.getQueryData(key) === undefined;
  const rows = await Promise.all(keys.filter(isMissing).map((key) => disk.read(rowNameOf(key))));
  hydrate(cache, {
    queries: rows.flatMap((row) =>
      row && isMissing(row.queryKey) ? { ...row, dehydratedAt: row.state.dataUpdatedAt } : [],
    ),
  });
}
