import { jstDate, toInstant, type Conversation } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, CountBadge, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { useReceipts } from '@/hooks/useUnread';
import { briefStamp, topicLabel } from '@/lib/chatText';
import { joinFacts } from '@/lib/format';
import { unreadInChat } from '@/lib/receipts';
import { STANDING_TONES, standingOf, worstOf } from '@/lib/unsent';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { DeskInitial } from './DeskInitial';

/** What the person has written that staff may not have. */
function useInHand(id: string) {
  const { store } = useSession().outbox;
  const entry = useStore(store, ({ unsent }) => worstOf(unsent.filter(({ conversationId }) => conversationId === id)));
  const draft = useStore(store, ({ drafts, files }) => drafts[id]?.trim() || files?.[id]?.name);
  if (!entry) return draft ? ({ standing: 'draft', tone: 'muted', words: draft } as const) : undefined;
  const standing = standingOf(entry);
  return {
    standing,
    tone: STANDING_TONES[standing],
    words: entry.text ?? (entry.file ?? entry.lostFile)?.name,
  } as const;
}

export function ConversationCard({ item: conversation }: { item: Conversation }) {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const { id, contactDesk, lastMessage, lastMessageAt } = conversation;
  const unreadCount = unreadInChat(useReceipts(), { ...conversation, conversationId: id });
  const inHand = useInHand(id);
  const topic = topicLabel(t, conversation, jstDate(now));
  const stamp = briefStamp(t, lastMessageAt, mode, toInstant(now));
  const latest = lastMessage?.text ?? lastMessage?.attachment?.name ?? t('chat.nothingYet');
  return (
    <Card
      testID={`conversation-${id}`}
      onPress={() => router.push(routes.conversation(id))}
      style={[layout.row, layout.stack]}
    >
      <DeskInitial desk={contactDesk} />
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.wrap}>
          <Text kind="subheading" numberOfLines={2} style={layout.grow}>
            {contactDesk}
          </Text>
          <Text kind="code" tone="muted">
            {stamp}
          </Text>
        </View>
        {topic ? (
          <Text kind="smallStrong" tone="accent" numberOfLines={2}>
            {topic}
          </Text>
        ) : null}
        {(unreadCount > 0 || !inHand) && (
          <View style={layout.row}>
            <Text kind="small" tone={unreadCount ? undefined : 'muted'} numberOfLines={2} style={layout.fill}>
              {latest}
            </Text>
            {unreadCount > 0 && (
              <View accessible role="img" aria-label={t('chat.unread', { value: unreadCount })}>
                <CountBadge count={unreadCount} tone="fill" />
              </View>
            )}
          </View>
        )}
        {inHand && (
          <Text kind="smallStrong" tone={inHand.tone} numberOfLines={2}>
            {joinFacts([t(`chat.${inHand.standing}`), inHand.words])}
          </Text>
        )}
      </View>
    </Card>
  );
}
