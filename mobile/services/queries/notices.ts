import type { Notice } from '@crewsched/core';
import { queryOptions, type InfiniteData } from '@tanstack/react-query';
import type { Session } from '../session/session';
import { findListed, pagesQuery } from './pages';

export const NOTICES_KEY = ['notices'];
const LISTS_KEY = [...NOTICES_KEY, 'list'];

const noticePath = (id: string) => `/notices/${encodeURIComponent(id)}`;

export const noticesQuery = (session: Session, search?: Record<string, string>) =>
  pagesQuery<Notice>(session, LISTS_KEY, '/notices', search);

export const noticeQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: [...NOTICES_KEY, 'one', id],
    queryFn: () => session.api.request<Notice>(noticePath(id)),
    initialData: () => findListed<Notice>(session, LISTS_KEY, id),
  });

export async function markNoticeRead(session: Session, id: string): Promise<void> {
  const read = await session.api.request<Notice>(`${noticePath(id)}/read`, { method: 'POST' });
  session.cache.setQueryData(noticeQuery(session, id).queryKey, read);
  session.cache.setQueriesData<InfiniteData<Notice[]>>(
    { queryKey: LISTS_KEY },
    (list) => list && { ...list, pages: list.pages.map((page) => page.map((old) => (old.id === id ? read : old))) },
  );
}
