// One request brings all that is kept up to date. It is one query, so only one runs at a time.
import type { SyncReply } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { ApiError, asksForPassword, isPassing } from '@/lib/apiError';
import { SYNCED_DOCUMENTS, type SyncState } from '@/lib/roster';
import { trueNow } from '@/stores/clock';
import { OUTBOX_ROW } from '@/stores/outbox';
import { rowNameOf } from '../session/cache';
import type { Session } from '../session/session';
import { applySync } from './applySync';
import { readAfresh } from './pages';
import { alterRecovery, beginRecovery, needsPassword } from './recovery';
import { LOOKUPS_KEY, SYNC_KEY, documentKey } from './roster';

/** With a document lost, the phone does not hold what its cursor says. */
export const heldCursor = ({ cache }: Session) =>
  [...SYNCED_DOCUMENTS, 'extent' as const].every((name) => cache.getQueryData(documentKey(name)))
    ? cache.getQueryData(SYNC_KEY)?.cursor
    : undefined;

async function requestSync(session: Session, since: string | undefined, cancelled: AbortSignal) {
  const sentAt = Date.now();
  const path = since ? `/sync?since=${encodeURIComponent(since)}` : '/sync';
  const reply = await session.api.request<SyncReply | null>(path, { cancelled }).catch((error: unknown) => {
    if (asksForPassword(error)) beginRecovery(session);
    throw error;
  });
  if (typeof reply?.cursor !== 'string') throw new ApiError('unreachable', { cause: 'Not a sync reply' });
  // A reply that waited while the app was suspended is as old as its request.
  const state: SyncState = { cursor: reply.cursor, syncedAt: trueNow() - Math.max(Date.now() - sentAt, 0) };
  return { reply, state };
}

export const syncQuery = (session: Session) =>
  queryOptions({
    queryKey: SYNC_KEY,
    async queryFn({ signal }) {
      const since = heldCursor(session);
      const { reply, state } = await requestSync(session, since, signal);
      await applySync(session, reply, signal);
      if (reply.cursor !== since) void readAfresh(session, LOOKUPS_KEY);
      return state;
    },
  });

/** Joins the sync under way, or starts one. Never rejects: its query holds any failure. */
async function joinSync(session: Session): Promise<void> {
  const [{ status }] = await Promise.allSettled([session.cache.query(syncQuery(session))]);
  if (status === 'rejected') return;
  // The line is back, so whatever else failed need not wait for its next try.
  void session.cache.refetchQueries(
    { type: 'active', predicate: ({ state }) => isPassing(state.error) || asksForPassword(state.error) },
    { cancelRefetch: false },
  );
}

export async function syncSettled(session: Session): Promise<void> {
  while (session.cache.isFetching({ queryKey: SYNC_KEY })) await joinSync(session);
}

/** Waits for any sync under way, or for the first of all. Rejects if none has ever got through. */
export async function latestSync(session: Session): Promise<SyncState> {
  if (!session.cache.getQueryData(SYNC_KEY)) await joinSync(session);
  await syncSettled(session);
  const { data, error } = session.cache.getQueryState(SYNC_KEY) ?? {};
  if (!data) throw error ?? new ApiError('unreachable', { cause: 'The session has ended' });
  return data;
}

/** Gives up any sync under way, which may be stuck on a line that has gone. */
export function syncNow(session: Session): Promise<void> {
  void session.cache.cancelQueries({ queryKey: SYNC_KEY });
  return joinSync(session);
}

/** Lets a sync under way finish first. It may have been read before the news that calls for this one. */
export async function syncNext(session: Session): Promise<void> {
  if (session.cache.isFetching({ queryKey: SYNC_KEY })) await joinSync(session);
  await joinSync(session);
}

/** Rejects if the server does not take it. The password goes into the request and nowhere else. */
export async function syncWithPassword(session: Session, password: string): Promise<void> {
  await session.api.request('/auth/confirm-password', { method: 'POST', body: { password } });
  if (needsPassword(session)) alterRecovery(session, { step: 'roster' });
  await syncNow(session);
}

/** For a copy that the app cannot draw. It stays until the new one has come, and a failure rejects. */
export async function syncFromScratch(session: Session): Promise<void> {
  const { cache, disk } = session;
  await cache.cancelQueries({ queryKey: SYNC_KEY });
  await cache.query({
    queryKey: SYNC_KEY,
    async queryFn({ signal }) {
      const { reply, state } = await requestSync(session, undefined, signal);
      await disk.remove((name) => name !== OUTBOX_ROW);
      void cache.resetQueries({ predicate: ({ queryHash }) => queryHash !== rowNameOf(SYNC_KEY) });
      await applySync(session, reply, signal);
      return state;
    },
  });
}
