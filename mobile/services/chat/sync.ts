import { AppState } from 'react-native';
import { t } from '@/lib/i18n';
import { useChat } from '@/stores/chat';
import { chatSocket, type SocketEvent } from '../chatSocket';
import { cacheFolderOf, readRow, writeRow } from '../disk';
import { refreshConversations } from './conversations';
import { noteStaffRead, receiveMessage, readThread } from './threads';

type Typed = Pick<ReturnType<typeof useChat.getState>, 'drafts' | 'unsent'>;

function catchUp() {
  const { onScreenId } = useChat.getState();
  if (onScreenId) void readThread(onScreenId);
  void refreshConversations();
}

function follow(event: SocketEvent) {
  if (event.type === 'ready') catchUp();
  if (event.type === 'message' || event.type === 'ack') receiveMessage(event.message);
  if (event.type === 'read_receipt') noteStaffRead(event.conversationId, event.upToSeq);
  if (['message', 'ack', 'unread_count'].includes(event.type)) void refreshConversations();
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
  // A socket that died in the background can take a while to notice.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  // The socket may have become ready before this code had loaded.
  catchUp();
  return () => {
    stopSaving();
    stopFollowing();
    foreground.remove();
    useChat.setState(useChat.getInitialState(), true);
  };
}
