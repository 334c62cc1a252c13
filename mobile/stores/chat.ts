import type { Conversation, Message } from '@crewsched/core';
import { create } from 'zustand';
import type { PickedFile } from '@/lib/files';

export interface Thread {
  /** Oldest first. There may be a gap after a long time offline. */
  messages: Message[];
  /** Staff have read every message up to this one. */
  staffReadSeq: number;
  loaded: boolean;
  error?: unknown;
}

/** A message that the server has not acknowledged. */
export interface Unsent {
  clientId: string;
  conversationId: string;
  text?: string;
  file?: PickedFile;
  /** Set once the file is on the server, so that a retry does not upload it again. */
  attachmentId?: string;
  progress?: number;
  /** Why it was not sent, in words. Absent while it is on its way. */
  failure?: string;
}

interface ChatState {
  /** Latest first. */
  conversations: Conversation[];
  conversationsRead: boolean;
  conversationsError?: unknown;
  threads: Record<string, Thread | undefined>;
  unsent: Unsent[];
  drafts: Record<string, string | undefined>;
  onScreenId: string | null;
}

export const useChat = create<ChatState>(() => ({
  conversations: [],
  conversationsRead: false,
  threads: {},
  unsent: [],
  drafts: {},
  onScreenId: null,
}));

export const useUnreadCount = () =>
  useChat(({ conversations }) => conversations.reduce((total, { unreadCount }) => total + unreadCount, 0));

export const setDraft = (conversationId: string, text: string) =>
  useChat.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text || undefined } }));

export const removeUnsent = (clientId: string) =>
  useChat.setState(({ unsent }) => ({ unsent: unsent.filter((entry) => entry.clientId !== clientId) }));

export const updateUnsent = (clientId: string, update: Partial<Unsent>) =>
  useChat.setState(({ unsent }) => ({
    unsent: unsent.map((entry) => (entry.clientId === clientId ? { ...entry, ...update } : entry)),
  }));
