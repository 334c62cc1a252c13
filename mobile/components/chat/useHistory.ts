import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/hooks/useSession';
import { useReceipts } from '@/hooks/useUnread';
import { PAGE_SIZE } from '@/lib/paging';
import { seqsRead } from '@/lib/receipts';
import { EMPTY_THREAD, unbrokenRun, unreadOf, withTicks } from '@/lib/thread';
import { loadMessagesBefore, threadQuery } from '@/services/queries/messages';

/** The first unread message or else the end, the end, or the message with this seq. */
type Place = 'unread' | 'end' | number;

function useJumps() {
  const [{ place, jumpCount }, setJump] = useState({ place: 'unread' as Place, jumpCount: 0 });
  return { place, jumpCount, jumpTo: (next: Place) => setJump({ place: next, jumpCount: jumpCount + 1 }) };
}

/** The stretch of a conversation around the place that the person last jumped to. */
export function useHistory(id: string) {
  const session = useSession();
  const jumps = useJumps();
  const { data, dataUpdatedAt, error, refetch } = useQuery(threadQuery(session, id));
  const paging = useMutation({ mutationFn: (seq: number) => loadMessagesBefore(session, id, seq) });
  const pagingError = paging.submittedAt >= dataUpdatedAt ? paging.error : null;
  const receipts = useReceipts();
  const unsent = useStore(
    session.outbox.store,
    useShallow((outbox) => outbox.unsent.filter(({ conversationId }) => conversationId === id)),
  );

  const thread = data ?? EMPTY_THREAD;
  const messages = unbrokenRun(withTicks(thread), typeof jumps.place === 'number' ? jumps.place : undefined);
  const oldestSeq = messages[0]?.seq ?? 0;
  const newestSeq = messages.at(-1)?.seq ?? 0;
  const isLatest = newestSeq === (thread.messages.at(-1)?.seq ?? 0);

  // After a long time away, what comes from the server may not join what was opened from the disk.
  const [oldestBefore, setOldestBefore] = useState(oldestSeq);
  if (oldestSeq !== oldestBefore) setOldestBefore(oldestSeq);
  if (oldestSeq > oldestBefore) jumps.jumpTo(jumps.place);

  return {
    ...jumps,
    messages,
    isLatest,
    unread: unreadOf(thread, seqsRead(receipts, id).at(-1)),
    unsent,
    isLoaded: data !== undefined,
    error: error ?? pagingError,
    loadOlder: () => void (oldestSeq > 1 && paging.mutate(oldestSeq)),
    loadNewer: () => void (isLatest || paging.mutate(newestSeq + 1 + PAGE_SIZE)),
    reload: () => (pagingError && !error && paging.variables ? paging.mutate(paging.variables) : void refetch()),
  };
}

export type History = ReturnType<typeof useHistory>;
