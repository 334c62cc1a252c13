import type { Conversation } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { topicLabel } from '@/lib/chatText';
import { useToday } from '@/stores/clock';
import { corner, size, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.input,
    backgroundColor: palette.info.tint,
  },
}));

/** The change or notice that a conversation is about. */
export function TopicQuote({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { topic, topicRef } = conversation;
  if (!topic || !topicRef) return null;
  const isChange = topic.kind === 'change';
  return (
    <Touchable
      testID="topic"
      onPress={() => router.push(routes[topic.kind](topicRef))}
      style={[layout.row, layout.tall, styles.quote]}
    >
      <Icon name={isChange ? 'change' : 'notices'} tone="info" size={size.iconSmall} />
      <View style={layout.fill}>
        <Text kind="smallStrong" tone="info" numberOfLines={2}>
          {topicLabel(t, conversation, today)}
        </Text>
        {isChange && (
          <Text kind="tiny" tone="muted">
            {t('chat.changeId', { id: topicRef })}
          </Text>
        )}
      </View>
      <Icon name="forward" tone="info" size={size.iconSmall} />
    </Touchable>
  );
}
