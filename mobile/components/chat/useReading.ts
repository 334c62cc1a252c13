import type { Message } from '@crewsched/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useIsInSight } from '@/hooks/useIsInSight';
import { useSession } from '@/hooks/useSession';
import type { Unsent } from '@/lib/unsent';
import { noteMessagesRead } from '@/services/queries/receipts';

export type ChatList = FlashListRef<Message | Unsent>;

const AT_REST_MS = 300;

/** The foot of a row holds only the time, and need not be in view. */
const FOOT_HEIGHT = 28;

function rowsInView(list: ChatList) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const { y = 0, height = 0 } = list.getLayout(endIndex) ?? {};
  const bottom = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return [startIndex, y + height - FOOT_HEIGHT <= bottom ? endIndex + 1 : endIndex] as const;
}

/**
 * Marks messages read once the view has passed over them. A receipt covers all that came before it, so after a jump
 * over unread ones there is none until the person has gone back to them.
 */
export function useReading(list: RefObject<ChatList | null>, messages: Message[], unread: Message[], openAt: number) {
  const session = useSession();
  const isInSight = useIsInSight();
  const isLaidOut = useRef(false);
  const passed = useRef({ from: openAt, to: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [markerSeq, setMarkerSeq] = useState(unread[0]?.seq);
  const [isBehind, setBehind] = useState(false);

  function look() {
    const inView = isInSight && isLaidOut.current && list.current ? messages.slice(...rowsInView(list.current)) : [];
    const seqs = inView.map(({ seq }) => seq);
    const from = Math.min(passed.current.from, ...seqs);
    const to = Math.max(passed.current.to, ...seqs);
    const shown = unread.some(({ seq }) => seq < from) ? [] : unread.filter(({ seq }) => seq <= to);
    const hasUnseen = shown.length < unread.length;
    setBehind(hasUnseen);
    // The marker and the banner take room, so what is shown beside them is for the next look to say.
    if (hasUnseen && !isBehind) return setMarkerSeq(unread[0]?.seq);
    passed.current = { from, to };
    noteMessagesRead(session, shown);
  }

  function lookAtRest() {
    clearTimeout(timer.current);
    timer.current = setTimeout(look, AT_REST_MS);
  }
  useEffect(() => {
    lookAtRest();
    return () => clearTimeout(timer.current);
  });

  return {
    /** Where the messages begin that came unwatched. It stays as they are read. */
    markerSeq,
    unseenCount: isBehind ? unread.length : 0,
    lookAtRest,
    noteLayout() {
      isLaidOut.current = true;
      lookAtRest();
    },
    /** The row past which the list must not move by itself, or -1. */
    nextToShow: () => messages.findIndex(({ seq }) => seq === unread[0]?.seq && seq >= passed.current.from),
    noteJumpToEnd() {
      passed.current = { from: (messages.at(-1)?.seq ?? 0) + 1, to: 0 };
    },
  };
}
