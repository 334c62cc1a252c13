// After a restore, the phone's chats and notices give way to the server's. The person's lost messages become unsent.
import { hasStatus } from '@/lib/apiError';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { NOT_KEPT, keysOnDisk, restoreQueries, rowNameOf } from '../session/cache';
import type { Session } from '../session/session';
import { conversationQuery, loadConversations, requestFor, startConversation } from './conversations';
import { THREADS_KEY, heldThread, readNewest, threadKey } from './messages';
import { NOTICES_KEY, noticesQuery } from './notices';
import { alterRecovery, heldRecovery } from './recovery';

/** A conversation that began after the backup is started again, to hold what the person had written in it. */
async function replaceLostConversation(session: Session, id: string): Promise<void> {
  const { cache, disk, outbox } = session;
  const { queryKey } = conversationQuery(session, id);
  await restoreQueries(session, [queryKey]);
  const held = cache.getQueryData(queryKey);
  const about = held ? requestFor(held) : heldRecovery(session).conversations[id];
  if (about) {
    outbox.takeBack(heldThread(session, id).messages.filter(({ fromCrew }) => fromCrew));
    if (outbox.holdsAny(id)) outbox.move(id, (await startConversation(session, about)).id);
  }
  await disk.remove((name) => name === rowNameOf(threadKey(id)));
  void cache.resetQueries({ queryKey: threadKey(id) });
}

async function reloadThreads(session: Session): Promise<void> {
  await restoreQueries(session, await keysOnDisk(session, THREADS_KEY));
  for (const [[, id]] of session.cache.getQueriesData({ queryKey: THREADS_KEY })) {
    await readNewest(session, String(id)).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
      return replaceLostConversation(session, String(id));
    });
  }
}

async function reloadNotices(session: Session): Promise<void> {
  const { cache, disk } = session;
  await disk.remove((name) => name.startsWith(`${rowNameOf(NOTICES_KEY)}/`));
  void cache.resetQueries({ queryKey: NOTICES_KEY });
  await cache.infiniteQuery(noticesQuery(session));
}

async function reload(session: Session): Promise<null> {
  await reloadThreads(session);
  await reloadNotices(session);
  await loadConversations(session);
  // A restart must find either the new threads or the step.
  await session.disk.saved();
  if (heldRecovery(session).step === 'messaging') alterRecovery(session, { step: null, conversations: {} });
  const hasLostAny = session.outbox.store.getState().unsent.some(({ failure }) => failure === 'chat.lost');
  if (hasLostAny) showToast(i18n.t('chat.failedElsewhere'));
  return null;
}

/** Does nothing unless it is the next step. It is a query, so only one runs at a time. */
export async function reloadMessaging(session: Session): Promise<void> {
  if (heldRecovery(session).step !== 'messaging') return;
  await session.cache.query({ queryKey: ['messagingReload'], queryFn: () => reload(session), ...NOT_KEPT });
}
