import type { Message } from '@crewsched/core';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, layout } from '@/components/ui';
import type { Unsent } from '@/lib/unsent';
import { size, space } from '@/theme';
import { MessageRow } from './MessageRow';
import { UnreadBanner } from './UnreadBanner';
import { UnsentRow } from './UnsentRow';
import { useFollowing } from './useFollowing';
import type { History } from './useHistory';
import { useReading, type ChatList } from './useReading';

export interface MessageListRef {
  showEnd(): void;
}

interface Props {
  history: History;
  desk: string | undefined;
  ref: Ref<MessageListRef>;
}

const FROM_BOTTOM = { startRenderingFromBottom: true };

/** Leaves the message before a found one in view. */
const BELOW_THE_TOP = { viewOffset: -3 * size.target };

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingBottom: space.sm } });

const keyOf = (row: Message | Unsent) => ('seq' in row ? row.id : row.clientId);

/** Where it opens is read once. To jump, give it a new key: that is exact however far it goes. */
export function MessageList({ history, desk, ref }: Props) {
  const { t } = useTranslation();
  const { messages, unsent, unread, place, isLatest, jumpTo } = history;
  const list = useRef<ChatList>(null);
  const foundSeq = typeof place === 'number' ? place : undefined;
  const [openAt] = useState(place === 'unread' ? unread[0]?.seq : foundSeq);
  const openIndex = messages.findIndex(({ seq }) => seq === openAt);
  const reading = useReading(list, messages, unread, openAt ?? (messages.at(-1)?.seq ?? 0) + 1);
  const following = useFollowing(list, foundSeq === undefined, reading.nextToShow);
  const { markerSeq, unseenCount } = reading;

  useImperativeHandle(ref, () => ({
    showEnd() {
      if (!isLatest) return jumpTo('end');
      reading.noteJumpToEnd();
      following.goToEnd();
    },
  }));

  /** A jump would get no further in a message that is taller than the screen. */
  function showUnread() {
    const rows = list.current;
    if (!rows || rows.computeVisibleIndices().endIndex !== reading.nextToShow()) return jumpTo('unread');
    rows.scrollToOffset({ offset: rows.getAbsoluteLastScrollOffset() + rows.getWindowSize().height - size.target });
  }

  function renderItem({ item, index }: { item: Message | Unsent; index: number }) {
    if (!('seq' in item)) return <UnsentRow entry={item} />;
    const marker = item.seq === foundSeq ? t('chat.found') : item.seq === markerSeq ? t('chat.newFromHere') : undefined;
    return <MessageRow message={item} previous={messages[index - 1]} desk={desk} marker={marker} />;
  }

  return (
    <>
      <FlashList
        ref={list}
        testID="messages"
        tabIndex={0}
        data={isLatest ? [...messages, ...unsent] : messages}
        renderItem={renderItem}
        keyExtractor={keyOf}
        initialScrollIndex={openIndex < 0 ? undefined : openIndex}
        initialScrollIndexParams={foundSeq === undefined ? undefined : BELOW_THE_TOP}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={history.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={history.loadNewer}
        onLoad={reading.noteLayout}
        onContentSizeChange={following.onContentSizeChange}
        onLayout={(event) => {
          following.onLayout(event);
          reading.lookAtRest();
        }}
        onScroll={({ nativeEvent }) => {
          if (isLatest) following.noteScroll(nativeEvent);
          reading.lookAtRest();
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <UnreadBanner count={unseenCount} onPress={showUnread} />
      {!isLatest && unseenCount === 0 && (
        <View style={layout.gutter}>
          <Button compact kind="secondary" icon="down" label={t('chat.toLatest')} onPress={() => jumpTo('end')} />
        </View>
      )}
    </>
  );
}
