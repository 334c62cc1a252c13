// What the person has had on screen. A look is kept until a sync shows that the server knows of it.
import { toInstant, type Looks } from '@crewsched/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { hasStatus } from '@/lib/apiError';
import { trueNow } from '@/stores/clock';
import { restoreQueries } from '../session/cache';
import type { Session } from '../session/session';
import { changePath, heldChange } from './changes';

export interface Seen {
  looks: Looks;
  /** The ids of changes that the person has seen to be withdrawn. Only this phone knows. */
  withdrawals: string[];
}

export const NOTHING_SEEN: Seen = { looks: {}, withdrawals: [] };

export const seenQuery = queryOptions<Seen>({ queryKey: ['seenChanges'], queryFn: skipToken });

export const restoreSeen = (session: Session) => restoreQueries(session, [seenQuery.queryKey]);

async function alterSeen(session: Session, alter: (seen: Seen) => Partial<Seen>): Promise<void> {
  await restoreSeen(session);
  session.cache.setQueryData(seenQuery.queryKey, (seen = NOTHING_SEEN) => ({ ...seen, ...alter(seen) }));
}

const forgetLook = (session: Session, id: string) =>
  alterSeen(session, ({ looks }) => ({
    looks: Object.fromEntries(Object.entries(looks).filter(([other]) => other !== id)),
  }));

async function reportLook(session: Session, id: string, seenAt: string | undefined): Promise<void> {
  const held = heldChange(session, id);
  try {
    if (!held?.seenAt) await session.api.request(`${changePath(id)}/seen`, { method: 'POST', body: { seenAt } });
    if (!held || held.seenAt) await forgetLook(session, id);
  } catch (error) {
    // A restored server may no longer have the change.
    if (!hasStatus(error, 404)) throw error;
    await forgetLook(session, id);
  }
}

/** Oldest first, as they happened. The server keeps the first time that it is told, so twice does no harm. */
export async function reportLooks(session: Session): Promise<void> {
  await restoreSeen(session);
  const { looks } = session.cache.getQueryData(seenQuery.queryKey) ?? NOTHING_SEEN;
  for (const [id, seenAt] of Object.entries(looks)) await reportLook(session, id, seenAt);
}

export async function noteLook(session: Session, id: string): Promise<void> {
  const seenAt = toInstant(trueNow());
  await alterSeen(session, ({ looks }) => ({ looks: { ...looks, [id]: looks[id] ?? seenAt } }));
  await reportLooks(session);
}

export const noteWithdrawalSeen = (session: Session, id: string) =>
  alterSeen(session, ({ withdrawals }) => ({
    withdrawals: [...withdrawals.filter((other) => other !== id && heldChange(session, other)), id],
  }));
