import { jstDate, toInstant, type Conversation } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, CountBadge, Tag, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { briefStamp, topicLabel } from '@/lib/chatText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { DeskInitial } from './DeskInitial';

export function ConversationCard({ item: conversation }: { item: Conversation }) {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const { id, contactDesk, lastMessage, lastMessageAt, unreadCount } = conversation;
  const hasFailure = useStore(useSession().outbox.store, ({ unsent }) =>
    unsent.some((entry) => entry.conversationId === id && entry.failure),
  );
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
        {hasFailure && (
          <View style={layout.row}>
            <Tag tone="danger" icon="warning" label={t('chat.notSent')} />
          </View>
        )}
      </View>
    </Card>
  );
}
