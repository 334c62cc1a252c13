import { AppState } from 'react-native';
import { t } from '@/lib/i18n';
import { useChat } from '@/stores/chat';
import { chatSocket, type SocketEvent } from '../chatSocket';
import { cacheFolderOf, readRow, writeRow } from '../disk';
import { refreshConversations } from './conversations';
import { markOnScreenRead, noteStaffRead, receiveMessage, readThread } from './threads';

type Typed = Pick<ReturnType<typeof useChat.getState>, 'drafts' | 'unsent'>;

function follow(event: SocketEvent) {
  const { onScreenId } = useChat.getState();
  if (event.type === 'ready' && onScreenId) void readThread(onScreenId);
  if (event.type === 'message' || event.type === 'ack') receiveMessage(event.message);
  if (event.type === 'read_receipt') noteStaffRead(event.conversationId, event.upToSeq);
  if (['ready', 'message', 'ack', 'unread_count'].includes(event.type)) void refreshConversations();
}

/** Drafts and unsent messages outlive the app being closed. Returns the way to stop saving them. */
function keepTypedText(userId: string): () => void {
  const key = `${cacheFolderOf(userId)}typed`;
  let isRestored = false;
  let isStopped = false;
  let savedJson: string | undefined;

  const stopSaving = useChat.subscribe(({ drafts, unsent }) => {
    // A browser's picked file does not survive a reload.
    const lasting = unsent.filter(({ file }) => !file?.blob).map(({ progress, failure, ...entry }) => entry);
    const typed: Typed = { drafts, unsent: lasting };
    if (!isRestored || JSON.stringify(typed) === savedJson) return;
    savedJson = JSON.stringify(typed);
    // On a full disk the text is still on screen, and the next change tries again.
    writeRow(key, typed).catch(() => (savedJson = undefined));
  });

  void readRow<Typed>(key).then((saved = { drafts: {}, unsent: [] }) => {
    if (isStopped) return;
    [isRestored, savedJson] = [true, JSON.stringify(saved)];
    useChat.setState(({ drafts, unsent }) => ({
      drafts: { ...saved.drafts, ...drafts },
      unsent: [...saved.unsent.map((entry) => ({ ...entry, failure: t('chat.interrupted') })), ...unsent],
    }));
  });

  return () => {
    isStopped = true;
    stopSaving();
  };
}

/** Keeps chat current while a session lasts. Returns the way to stop, which also forgets it. */
export function startChatSync(userId: string): () => void {
  const stopSaving = keepTypedText(userId);
  const stopFollowing = chatSocket.subscribe(follow);
  const foreground = AppState.addEventListener('change', markOnScreenRead);
  // The socket may have become ready before this code had loaded.
  void refreshConversations();
  return () => {
    stopSaving();
    stopFollowing();
    foreground.remove();
    useChat.setState(useChat.getInitialState(), true);
  };
}
