import { useQuery } from '@tanstack/react-query';
import { failureKind } from '@/lib/apiError';
import { syncQuery } from '@/services/queries/sync';
import { useSession } from './useSession';

/** Only watches. `events.ts` decides when to sync. */
const useSyncQuery = () => useQuery({ ...syncQuery(useSession()), enabled: false });

export const useSyncError = () => useSyncQuery().error;

export function useSyncFailure() {
  const error = useSyncError();
  return error && failureKind(error);
}

export const useSyncedAt = () => useSyncQuery().data?.syncedAt;
