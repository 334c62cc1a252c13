import type { Message } from '@crewsched/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { dateWithYear, officeClock } from '@/lib/format';
import { type Unsent } from '@/stores/outbox';
import { useZoneMode } from '@/stores/preferences';
import { space, themedStyles } from '@/theme';
import { MessageBubble, UnsentBubble } from './Bubbles';

interface Props {
  /** Oldest first. */
  messages: Message[];
  unsent?: Unsent[];
  onReachOldest(): void;
}

/** The view follows new messages unless the person has scrolled back by this share of its height. */
const FROM_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  date: { paddingTop: space.md, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: palette.line },
}));

export function MessageList({ messages, unsent, onReachOldest }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useZoneMode();
  const list = useRef<FlashListRef<Message | Unsent>>(null);
  const rows = useMemo(() => [...messages, ...(unsent ?? [])], [messages, unsent]);

  const justSent = unsent?.at(-1)?.clientId;
  useEffect(() => void (justSent && list.current?.scrollToEnd({ animated: false })), [justSent]);

  function renderItem({ item, index }: { item: Message | Unsent; index: number }) {
    if (!('seq' in item)) return <UnsentBubble entry={item} />;
    const { date, time, zone } = officeClock(item.sentAt, mode);
    const previous = messages[index - 1];
    return (
      <>
        {(!previous || officeClock(previous.sentAt, mode).date !== date) && (
          <View style={[layout.row, styles.date]}>
            <View style={styles.rule} />
            <Text kind="label" tone="muted">
              {dateWithYear(t, date)}
            </Text>
            <View style={styles.rule} />
          </View>
        )}
        <MessageBubble message={item} time={`${time} ${zone}`} />
      </>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="messages"
      tabIndex={0}
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => ('seq' in row ? row.id : row.clientId)}
      maintainVisibleContentPosition={FROM_BOTTOM}
      onStartReached={onReachOldest}
      onStartReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
