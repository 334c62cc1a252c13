import { useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface Props extends ScrollViewProps {
  /** The schedule asks nothing else of its scroll view. */
  ref?: Ref<{ scrollTo(to: { y: number }): void }>;
  /** While this gives an offset, every `scrollTo` goes there instead. */
  heldAt?(): number | undefined;
}

export function HeldScrollView({ ref, heldAt, ...rest }: Props) {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ scrollTo: (to) => view.current?.scrollTo({ ...to, y: heldAt?.() ?? to.y }) }));
  return <ScrollView ref={view} {...rest} />;
}
