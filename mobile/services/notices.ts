import type { Notice } from '@crewsched/core';
import type { InfiniteData } from '@tanstack/react-query';
import { request } from './api';
import { chatSocket } from './chatSocket';
import { queryClient } from './queryClient';

export const NOTICE_LISTS = ['notices', 'list'];

export const noticeKey = (id: string) => ['notices', 'one', id];

export const noticePath = (id: string) => `/notices/${encodeURIComponent(id)}`;

/** A list holds whole notices, so one that was listed opens at once, and offline too. */
export const listedNotice = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<Notice[]>>({ queryKey: NOTICE_LISTS })
    .flatMap(([, list]) => list?.pages.flat() ?? [])
    .find((notice) => notice.id === id);

export async function markNoticeRead(id: string): Promise<void> {
  const read = await request<Notice>(`${noticePath(id)}/read`, { method: 'POST' });
  queryClient.setQueryData(noticeKey(id), read);
  queryClient.setQueriesData<InfiniteData<Notice[]>>(
    { queryKey: NOTICE_LISTS },
    (list) => list && { ...list, pages: list.pages.map((page) => page.map((old) => (old.id === id ? read : old))) },
  );
}

export const refreshNotices = () => queryClient.invalidateQueries({ queryKey: ['notices'] });

/** Keeps notices current while a session lasts. Returns the way to stop. */
export const startNoticeSync = () =>
  chatSocket.subscribe((event) => {
    if (event.type === 'ready' || (event.type === 'alert' && event.alert.type === 'notice')) void refreshNotices();
  });
