import type { Conversation } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconTile, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { topicLabel } from '@/lib/chatText';
import { useToday } from '@/stores/clock';
import { PINNED_TEXT_SCALE, space } from '@/theme';

const styles = StyleSheet.create({ quote: { padding: space.sm, gap: space.md } });

/** The change, notice or subject that a conversation is about. */
export function TopicQuote({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { topic, topicRef, category } = conversation;
  if (!topic || !topicRef) {
    return category ? (
      <Text testID="topic" kind="smallStrong" tone="accent" numberOfLines={2} maxScale={PINNED_TEXT_SCALE}>
        {category.label}
      </Text>
    ) : null;
  }
  const isChange = topic.kind === 'change';
  return (
    <Card testID="topic" onPress={() => router.push(routes[topic.kind](topicRef))} style={[layout.row, styles.quote]}>
      <IconTile icon={isChange ? 'change' : 'notices'} tone="accent" />
      <View style={layout.fill}>
        <Text kind="smallStrong" numberOfLines={2} maxScale={PINNED_TEXT_SCALE}>
          {topicLabel(t, conversation, today)}
        </Text>
        {isChange && (
          <Text kind="code" tone="muted" maxScale={PINNED_TEXT_SCALE}>
            {t('chat.changeId', { id: topicRef })}
          </Text>
        )}
      </View>
      <Icon name="forward" />
    </Card>
  );
}
