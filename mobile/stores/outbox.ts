// What the person has typed and the server does not have yet. It outlives the app being closed.
import type { Attachment, Message } from '@crewsched/core';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { failureKey } from '@/lib/apiError';
import type { PickedFile } from '@/lib/files';
import { cacheFolderOf, rowStorage } from '@/services/disk';

/** A message that the server has not acknowledged. */
export interface Unsent {
  clientId: string;
  conversationId: string;
  text?: string;
  file?: PickedFile;
  /** A file that a restored server lost. The phone cannot send it again by itself. */
  lostFile?: Attachment;
  /** Set once the file is on the server, so that a retry does not upload it again. */
  attachmentId?: string;
  progress?: number;
  /** The words for why it was not sent. Absent while it is on its way. */
  failure?:
    | ReturnType<typeof failureKey>
    | 'files.tooLarge'
    | 'files.wrongType'
    | 'files.allowanceUsed'
    | 'chat.interrupted'
    | 'chat.lost';
}

interface Typed {
  unsent: Unsent[];
  drafts: Record<string, string | undefined>;
}

export const OUTBOX_ROW = 'typed';

const NOTHING_TYPED: Typed = { unsent: [], drafts: {} };

/** A browser's picked file does not survive a reload. */
const lasting = ({ drafts, unsent }: Typed): Typed => ({ drafts, unsent: unsent.filter(({ file }) => !file?.blob) });

const interrupted = ({ drafts, unsent }: Typed = NOTHING_TYPED): Typed => ({
  drafts,
  unsent: unsent.map((entry) => (entry.failure === 'chat.lost' ? entry : { ...entry, failure: 'chat.interrupted' })),
});

const asLost = ({ id, clientId, conversationId, text, attachment }: Message): Unsent => ({
  clientId: clientId ?? id,
  conversationId,
  text: text ?? undefined,
  lostFile: attachment ?? undefined,
  failure: 'chat.lost',
});

export function createOutbox(userId: string, ended: AbortSignal) {
  const store = createStore(
    persist(() => NOTHING_TYPED, {
      name: cacheFolderOf(userId) + OUTBOX_ROW,
      storage: rowStorage<Typed>(ended),
      partialize: lasting,
      merge: (stored) => interrupted(stored as Typed | undefined),
      skipHydration: true,
    }),
  );
  ended.addEventListener('abort', () => store.setState(NOTHING_TYPED));
  const alterUnsent = (alter: (unsent: Unsent[]) => Unsent[]) =>
    void store.setState(({ unsent }) => ({ unsent: alter(unsent) }));
  return {
    store,
    setDraft: (conversationId: string, text: string) =>
      void store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text || undefined } })),
    find: (clientId: string) => store.getState().unsent.find((entry) => entry.clientId === clientId),
    add: (entry: Unsent) => alterUnsent((unsent) => [...unsent, entry]),
    /** For the person's own messages that the server no longer has. They are older than any that it never took. */
    takeBack: (lost: Message[]) =>
      alterUnsent((unsent) => [
        ...lost.map(asLost).filter(({ clientId }) => !unsent.some((entry) => entry.clientId === clientId)),
        ...unsent,
      ]),
    holdsAny(conversationId: string) {
      const { drafts, unsent } = store.getState();
      return Boolean(drafts[conversationId]) || unsent.some((entry) => entry.conversationId === conversationId);
    },
    move: (from: string, to: string) =>
      void store.setState(({ drafts, unsent }) => ({
        drafts: { ...drafts, [from]: undefined, [to]: drafts[to] ?? drafts[from] },
        unsent: unsent.map((entry) => (entry.conversationId === from ? { ...entry, conversationId: to } : entry)),
      })),
    update: (clientId: string, update: Partial<Unsent>) =>
      alterUnsent((unsent) => unsent.map((entry) => (entry.clientId === clientId ? { ...entry, ...update } : entry))),
    remove: (clientId: string) => alterUnsent((unsent) => unsent.filter((entry) => entry.clientId !== clientId)),
  };
}
