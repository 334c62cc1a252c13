import type { Notice } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { hasStatus } from '@/lib/apiError';
import { rowNameOf } from '../session/cache';
import type { Session } from '../session/session';
import { amend, amendListed, findListed, pagesQuery, readAfresh } from './pages';
import { countNotice, uncountNotice } from './unread';

export const NOTICES_KEY = ['notices'];
const LISTS_KEY = [...NOTICES_KEY, 'list'];

export const noticePath = (id: string) => `/notices/${encodeURIComponent(id)}`;

export const noticesQuery = (session: Session, search?: Record<string, string>) =>
  pagesQuery<Notice>(session, LISTS_KEY, '/notices', search);

const noticeKey = (id: string) => [...NOTICES_KEY, 'one', id];

/** A screen that shows it keeps it until its own read fails, and then says why. */
export async function forgetNotice(session: Session, id: string): Promise<void> {
  session.alerts.dismiss({ type: 'notice', targetId: id });
  session.cache.removeQueries({ queryKey: noticeKey(id), type: 'inactive' });
  await Promise.all([
    amendListed(session, LISTS_KEY, id, () => []),
    uncountNotice(session, { id, revision: Infinity }),
    session.disk.remove((name) => name === rowNameOf(noticeKey(id))),
  ]);
}

export async function keepNotice(session: Session, notice: Notice): Promise<void> {
  const newer = (held: Notice) => (held.revision > notice.revision ? held : notice);
  await Promise.all([
    amend(session, noticeKey(notice.id), newer),
    amendListed(session, LISTS_KEY, notice.id, newer),
    (notice.read ? uncountNotice : countNotice)(session, { id: notice.id, revision: notice.revision }),
  ]);
}

export const listedNotice = (session: Session, id: string) => findListed<Notice>(session, LISTS_KEY, id);

export const noticeQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: noticeKey(id),
    queryFn: () =>
      session.api.request<Notice>(noticePath(id)).catch(async (error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
        await forgetNotice(session, id);
        // A page that is one short would pass for the last.
        void readAfresh(session, LISTS_KEY);
        throw error;
      }),
    initialData: () => listedNotice(session, id),
  });
