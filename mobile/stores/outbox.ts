// What the person has typed and the server does not have yet. It outlives the app being closed.
import type { Message } from '@crewsched/core';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PickedFile } from '@/lib/files';
import { joinFacts } from '@/lib/format';
import type { Unsent } from '@/lib/unsent';
import { cacheFolderOf, rowStorage } from '@/services/disk';

interface Typed {
  unsent: Unsent[];
  drafts: Record<string, string | undefined>;
  /** Picked, and not yet sent. The system may clear a picker's copy, so they last only until the app closes. */
  files?: Record<string, PickedFile | undefined>;
}

export const OUTBOX_ROW = 'typed';

const NOTHING_TYPED: Typed = { unsent: [], drafts: {}, files: undefined };

export const conversationsInHand = ({ unsent, drafts, files = {} }: Typed) => [
  ...new Set([
    ...unsent.map(({ conversationId }) => conversationId),
    ...Object.keys({ ...drafts, ...files }).filter((id) => drafts[id]?.trim() || files[id]),
  ]),
];

/** A browser's picked file does not survive a reload. */
function lastingPart(entry: Unsent): Unsent {
  if (!entry.file?.blob) return entry;
  const { name, mimeType, sizeBytes } = entry.file;
  return { ...entry, file: undefined, lostFile: { name, mimeType, sizeBytes } };
}

const lasting = ({ drafts, unsent }: Typed): Typed => ({ drafts, unsent: unsent.map(lastingPart) });

/** The app may have been closed after a message left, and before that was saved. */
const cutShort = (entry: Unsent): Unsent => ({
  ...entry,
  failure: 'chat.interrupted',
  mayBeStored: Boolean(entry.mayBeStored || entry.attachmentId) || !(entry.file ?? entry.lostFile),
});

const interrupted = ({ drafts, unsent }: Typed = NOTHING_TYPED): Typed => ({
  drafts,
  unsent: unsent.map((entry) => (entry.failure ? entry : cutShort(entry))),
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
  const setDraft = (conversationId: string, text: string) =>
    void store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text || undefined } }));
  const find = (clientId: string) => store.getState().unsent.find((entry) => entry.clientId === clientId);
  const remove = (clientId: string) => alterUnsent((unsent) => unsent.filter((entry) => entry.clientId !== clientId));
  return {
    store,
    setDraft,
    setFile: (conversationId: string, file: PickedFile | undefined) =>
      void store.setState(({ files }) => ({ files: { ...files, [conversationId]: file } })),
    find,
    remove,
    /** Whether an earlier message of its conversation has yet to leave the phone. */
    isBehindAnother(clientId: string) {
      const own = find(clientId);
      const next = store
        .getState()
        .unsent.find(
          (entry) =>
            entry === own || (entry.conversationId === own?.conversationId && !entry.failure && !entry.mayBeStored),
        );
      return next !== own;
    },
    /** Gives up a message, and keeps what was typed. */
    returnToDraft(clientId: string) {
      const { conversationId, text } = find(clientId) ?? {};
      if (conversationId) setDraft(conversationId, joinFacts([text, store.getState().drafts[conversationId]], '\n'));
      remove(clientId);
    },
    add: (entry: Unsent) => alterUnsent((unsent) => [...unsent, entry]),
    /** For the person's own messages that the server no longer has. They are older than any that it never took. */
    takeBack: (lost: Message[]) =>
      alterUnsent((unsent) => [
        ...lost.map(asLost).filter(({ clientId }) => !unsent.some((entry) => entry.clientId === clientId)),
        ...unsent,
      ]),
    holdsAny: (conversationId: string) => conversationsInHand(store.getState()).includes(conversationId),
    move: (from: string, to: string) =>
      void store.setState(({ drafts, files = {}, unsent }) => ({
        drafts: { ...drafts, [from]: undefined, [to]: drafts[to] ?? drafts[from] },
        files: { ...files, [from]: undefined, [to]: files[to] ?? files[from] },
        unsent: unsent.map((entry) => (entry.conversationId === from ? { ...entry, conversationId: to } : entry)),
      })),
    update: (clientId: string, update: Partial<Unsent>) =>
      alterUnsent((unsent) => unsent.map((entry) => (entry.clientId === clientId ? { ...entry, ...update } : entry))),
  };
}
