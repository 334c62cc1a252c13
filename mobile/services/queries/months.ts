import { jstDate, monthOf, type DutyDay } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { yearHolding } from '@/lib/years';
import { trueNow } from '@/stores/clock';
import type { Session } from '../session/session';
import { SYNC_KEY, heldMonth, monthKey } from './roster';
import { latestSync } from './sync';

const YEAR_KEPT_MS = 5 * 60_000;

/** Twelve months come in one request, which their queries share. A sync that lands meanwhile may have corrected them. */
async function readMonth(session: Session, month: string): Promise<DutyDay[]> {
  const { api, cache } = session;
  const synced = await latestSync(session);
  const held = heldMonth(session, month);
  if (held) return held;

  const { from, to } = yearHolding(month, jstDate(trueNow()));
  const year = await cache.query({
    queryKey: ['years', from, synced.cursor],
    queryFn: () => api.request<DutyDay[]>(`/schedule?from=${from}&to=${to}`),
    persister: undefined,
    staleTime: 'static',
    gcTime: YEAR_KEPT_MS,
  });
  if (cache.getQueryData(SYNC_KEY)?.cursor !== synced.cursor) return readMonth(session, month);
  return year.filter(({ date }) => monthOf(date) === month);
}

/** Once the phone holds a month, each sync keeps it current. */
export const monthQuery = (session: Session, month: string) =>
  queryOptions({ queryKey: monthKey(month), queryFn: () => readMonth(session, month), staleTime: Infinity });
