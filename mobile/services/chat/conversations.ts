import type { Conversation, ConversationRequest } from '@crewsched/core';
import { nextCursor, pagePath } from '@/lib/paging';
import { useChat } from '@/stores/chat';
import { currentSession } from '@/stores/session';
import { request } from '../api';

export const conversationPath = (id: string) => `/conversations/${encodeURIComponent(id)}`;

function keep(incoming: Conversation[]) {
  const ids = new Set(incoming.map(({ id }) => id));
  useChat.setState(({ conversations }) => ({
    conversations: [...incoming, ...conversations.filter(({ id }) => !ids.has(id))].sort((a, b) =>
      b.lastMessageAt.localeCompare(a.lastMessageAt),
    ),
  }));
}

/** Where the list goes on. Not its last entry, which may be an old conversation that was opened from a push. */
let cursor: string | undefined;

async function readPage(before?: string) {
  const session = currentSession();
  try {
    const page = await request<Conversation[]>(pagePath('/conversations', { before }));
    cursor = nextCursor(page);
    keep(page);
    useChat.setState({ conversationsRead: true, conversationsError: undefined });
  } catch (conversationsError) {
    if (currentSession() === session) useChat.setState({ conversationsError });
  }
}

let running: Promise<void> | undefined;
let isWanted = false;

/** One request at a time, and one more if asked meanwhile, so that the list ends up as new as the last event. */
export function refreshConversations(): Promise<void> {
  isWanted = true;
  running ??= (async () => {
    while (isWanted) {
      isWanted = false;
      await (currentSession() && readPage());
    }
    running = undefined;
  })();
  return running;
}

export async function loadMoreConversations(): Promise<void> {
  if (cursor) await readPage(cursor);
}

export async function loadConversation(id: string): Promise<void> {
  keep([await request<Conversation>(conversationPath(id))]);
}

/** The server answers with the existing conversation when there is one with that desk on that topic. */
export async function startConversation(about: ConversationRequest): Promise<Conversation> {
  const conversation = await request<Conversation>('/conversations', { method: 'POST', body: about });
  keep([conversation]);
  return conversation;
}
