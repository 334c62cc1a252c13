import { jstDate, monthOf } from '@crewsched/core';
import { DOCUMENT_NAMES, withNeighbours } from '@/lib/roster';
import { trueNow } from '@/stores/clock';
import { restoreQueries } from '../session/cache';
import type { Session } from '../session/session';
import { CONVERSATIONS_KEY } from './conversations';
import { DEVICE_KEY } from './device';
import { receiptsQuery } from './receipts';
import { recoveryQuery } from './recovery';
import { SYNC_KEY, documentKey, monthKey } from './roster';
import { UNREAD_KEY } from './unread';

/** What the first screen needs. Only the months around today, so that launch costs the same however long the roster is. */
export const restoreFirstScreen = (session: Session) =>
  restoreQueries(session, [
    SYNC_KEY,
    ...DOCUMENT_NAMES.map(documentKey),
    ...withNeighbours(monthOf(jstDate(trueNow()))).map(monthKey),
    CONVERSATIONS_KEY,
    UNREAD_KEY,
    receiptsQuery.queryKey,
    DEVICE_KEY,
    recoveryQuery.queryKey,
  ]);
