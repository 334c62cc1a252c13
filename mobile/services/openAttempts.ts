// Finds out how each unanswered attempt at approval ended, whichever screen is open.
import type { ClosedAttempt } from '@crewsched/core';
import { QueriesObserver, QueryObserver, notifyManager, type QueryObserverOptions } from '@tanstack/react-query';
import { ApiError, hasStatus } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import type { Attempt } from '@/stores/attempts';
import { forgetOrphanedAttempt, matchKeptChanges, takeClosedAttempt } from './approval';
import { changePath } from './queries/changes';
import { SYNC_KEY, documentQuery } from './queries/roster';
import { NOT_KEPT, rowNameOf } from './session/cache';
import type { Session } from './session/session';

const ATTEMPTS_KEY = ['attempts'];

/** Nobody waits for this call, and it must get through on the line that was too slow for the approval. */
const PATIENCE_MS = 60_000;

async function requestClosing({ api }: Session, { id, changeId }: Attempt, cancelled: AbortSignal) {
  const closed = await api.request<ClosedAttempt | undefined>(`${changePath(changeId)}/close-attempt`, {
    method: 'POST',
    body: { attemptId: id },
    cancelled,
    patienceMs: PATIENCE_MS,
  });
  if (closed?.change?.id !== changeId) throw new ApiError('unreachable', { cause: 'Not a closed attempt' });
  return closed;
}

const closingQuery = (session: Session, attempt: Attempt): QueryObserverOptions => ({
  queryKey: [...ATTEMPTS_KEY, attempt.id],
  async queryFn({ signal }) {
    const closed = await requestClosing(session, attempt, signal).catch((error: unknown) => {
      if (hasStatus(error, 404)) forgetOrphanedAttempt(session, attempt);
      throw error;
    });
    await takeClosedAttempt(session, attempt, closed);
    return closed;
  },
  ...NOT_KEPT,
});

/** Returns the way to stop. */
export function followOpenAttempts(session: Session): () => void {
  const { cache, lockout } = session;
  const unanswered = () =>
    lockout.getState().open.flatMap((attempt) => (attempt.request ? [] : closingQuery(session, attempt)));
  const closings = new QueriesObserver(cache, unanswered());
  // On a later tick, by when the cache has begun to save what it took.
  const match = notifyManager.batchCalls(() => void matchKeptChanges(session).catch(logError));

  const stops = [
    closings.subscribe(() => undefined),
    lockout.subscribe(() => closings.setQueries(unanswered())),
    new QueryObserver(cache, documentQuery('changes')).subscribe(match),
    cache.getQueryCache().subscribe((event) => {
      const hasSynced =
        event.query.queryHash === rowNameOf(SYNC_KEY) && event.type === 'updated' && event.action.type === 'success';
      // A call that is under way may be stuck on a line that has gone.
      if (hasSynced) void cache.resetQueries({ queryKey: ATTEMPTS_KEY });
    }),
  ];
  match();
  return () => stops.forEach((stop) => stop());
}
