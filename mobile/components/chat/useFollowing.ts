import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import type { ChatList } from './useReading';

/** This close to the end counts as being there. */
const END_SLACK = 48;

/**
 * Keeps a list at its end as rows come or the keyboard opens, until the person scrolls back. FlashList's own way of
 * doing that would run past messages that nobody has seen.
 */
export function useFollowing(list: RefObject<ChatList | null>, atFirst: boolean, lastStop: () => number) {
  const view = useRef({ isFollowing: atFirst, offset: 0, height: 0, contentHeight: 0 });

  function follow(altered: Partial<typeof view.current>) {
    const { isFollowing, height, contentHeight } = Object.assign(view.current, altered);
    if (!isFollowing || !height || !contentHeight) return;
    const end = Math.max(0, contentHeight - height);
    const offset = Math.min(end, list.current?.getLayout(lastStop())?.y ?? end);
    // The person has scrolled past the stop already.
    if (offset < Math.min(end, view.current.offset - END_SLACK)) return;
    view.current.isFollowing = offset === end;
    list.current?.scrollToOffset({ offset, animated: false });
  }

  return {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => follow({ height: nativeEvent.layout.height }),
    onContentSizeChange: (_width: number, contentHeight: number) => follow({ contentHeight }),
    goToEnd: () => follow({ isFollowing: true }),
    noteScroll({ contentOffset: { y: offset }, contentSize, layoutMeasurement }: NativeScrollEvent) {
      const isAtEnd = offset + layoutMeasurement.height >= contentSize.height - END_SLACK;
      // Rows that have just come also leave the view short of the end.
      if (isAtEnd || offset < view.current.offset) view.current.isFollowing = isAtEnd;
      view.current.offset = offset;
    },
  };
}
