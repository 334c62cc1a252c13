// The web's scroll view has no maintainVisibleContentPosition. FlashList makes up for it from the last offset that it
// heard of, which is out of date in mid-scroll and after its own last correction. This puts right what is left over.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { ScheduleRow } from './listRows';

type List = FlashListRef<ScheduleRow>;

interface Anchor {
  key: string;
  y: number;
}

/** More than one, since a row may be gone after the next layout. */
const ANCHOR_COUNT = 3;

const BeforeLayout = createContext<(() => void) | undefined>(undefined);

/** A child's layout effect runs before its parent's, and so before FlashList measures and scrolls. */
function ReportingScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const onBeforeLayout = use(BeforeLayout);
  useLayoutEffect(() => onBeforeLayout?.());
  return <ScrollView {...props} />;
}

const topOf = (list: List, index: number) => list.getLayout(index)?.y ?? 0;

/** The first rows that begin in view. */
function anchorsAt(list: List, rows: readonly ScheduleRow[], offset: number): Anchor[] {
  const found = rows.findIndex((row, index) => row.kind !== 'loadingEarlier' && topOf(list, index) >= offset - 1);
  const first = found < 0 ? rows.length - 1 : found;
  return rows.slice(first, first + ANCHOR_COUNT).map(({ key }, index) => ({ key, y: topOf(list, first + index) }));
}

function distanceMoved(list: List, rows: readonly ScheduleRow[], anchors: Anchor[]) {
  for (const { key, y } of anchors) {
    const index = rows.findIndex((row) => row.key === key);
    if (index >= 0) return topOf(list, index) - y;
  }
  return 0;
}

interface Props extends FlashListProps<ScheduleRow> {
  ref: RefObject<List | null>;
  data: readonly ScheduleRow[];
  onLoad(): void;
}

export function AnchoredList({ ref: listRef, onLoad, ...props }: Props) {
  // `offset` is where the list should be. The browser's `scrollTop` falls short of it while the content is too short.
  const placeRef = useRef({ anchors: [] as Anchor[], offset: 0, scrollTop: 0 });

  // The browser itself reports the first paint, so the rows above come even while timers are held up.
  const onPainted = useEffectEvent(onLoad);
  useEffect(() => {
    const observer = new IntersectionObserver(() => {
      observer.disconnect();
      onPainted();
    });
    if (listRef.current) observer.observe(listRef.current.getScrollableNode());
    return () => observer.disconnect();
  }, [listRef]);

  function noteScrolling() {
    const scroller: HTMLElement | undefined = listRef.current?.getScrollableNode();
    if (!scroller) return;
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const place = placeRef.current;
    const isCutShort = scrollTop < place.scrollTop && scrollTop >= scrollHeight - clientHeight - 1;
    if (scrollTop !== place.scrollTop && !isCutShort) placeRef.current = { ...place, offset: scrollTop, scrollTop };
  }

  function restorePlace() {
    const list = listRef.current;
    if (!list) return;
    const scroller: HTMLElement = list.getScrollableNode();
    const place = placeRef.current;
    const distance = distanceMoved(list, props.data, place.anchors);
    const offset = Math.max(0, place.offset + distance);
    if (Math.abs(offset - scroller.scrollTop) >= 1) list.scrollToOffset({ offset, animated: false });
    const anchors = place.anchors.map(({ key, y }) => ({ key, y: y + distance }));
    placeRef.current = { anchors, offset, scrollTop: scroller.scrollTop };
    // One update takes several layouts, and only the last has true heights to choose anchors by.
    queueMicrotask(() => {
      placeRef.current = { ...placeRef.current, anchors: anchorsAt(list, props.data, offset) };
    });
  }

  return (
    <BeforeLayout value={noteScrolling}>
      <FlashList
        {...props}
        ref={listRef}
        renderScrollComponent={ReportingScrollView}
        onCommitLayoutEffect={restorePlace}
      />
    </BeforeLayout>
  );
}
