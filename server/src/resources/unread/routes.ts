import { Unread } from '@crewsched/core/contract';
import type { Resource } from '../../platform/resource';
import { listUnreadChats } from '../chat/lists';
import { listUnreadNotices } from '../notices/reading';

export const unread: Resource = {
  crew(api, { database: { db }, now }) {
    api.get(
      '/unread',
      { schema: { summary: 'What the badges count', response: { 200: Unread } } },
      async ({ session: { accountId } }) => ({
        notices: await listUnreadNotices(db, accountId, now()),
        chats: await listUnreadChats(db, accountId),
      }),
    );
  },
};
