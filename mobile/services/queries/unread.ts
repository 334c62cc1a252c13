// What the badges count. Frames keep it current, so news for everybody brings no phone to the server.
import type { Unread } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import type { NoticeRevision } from '@/lib/receipts';
import type { Session } from '../session/session';
import { isListedUpTo, loadConversations } from './conversations';
import { amend } from './pages';

export const UNREAD_KEY = ['unread'];

/** The session always follows it, so it is read only when an event says that it may have altered. */
export const unreadQuery = (session: Session) =>
  queryOptions({
    queryKey: UNREAD_KEY,
    async queryFn() {
      const unread = await session.api.request<Unread>('/unread');
      // The badge must lead to the words, even if the line has gone by the time that it is noticed.
      const [latest] = unread.chats;
      if (latest && !isListedUpTo(session, latest)) void loadConversations(session);
      return unread;
    },
    staleTime: Infinity,
  });

export const amendUnread = (session: Session, alter: (unread: Unread) => Partial<Unread>) =>
  amend<Unread>(session, UNREAD_KEY, (unread) => ({ ...unread, ...alter(unread) }));

export const countNotice = (session: Session, notice: NoticeRevision) =>
  amendUnread(session, ({ notices }) =>
    notices.some(({ id, revision }) => id === notice.id && revision >= notice.revision)
      ? {}
      : { notices: [notice, ...notices.filter(({ id }) => id !== notice.id)] },
  );

/** A later revision still counts. */
export const uncountNotice = (session: Session, notice: NoticeRevision) =>
  amendUnread(session, ({ notices }) => ({
    notices: notices.filter(({ id, revision }) => id !== notice.id || revision > notice.revision),
  }));
