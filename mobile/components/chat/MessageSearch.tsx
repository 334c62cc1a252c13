import { MAX_SEARCH_LENGTH, type Message } from '@crewsched/core';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, CardFooter, Empty, Failed, Field, Loading, Text, layout } from '@/components/ui';
import { FileLabel } from '@/components/viewer/FileLabel';
import { usePagedList } from '@/hooks/usePagedList';
import { useSession } from '@/hooks/useSession';
import { stampLabel } from '@/lib/chatText';
import { loadMessagesAround, messageSearchQuery } from '@/services/queries/messages';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';

const TYPING_PAUSE_MS = 250;

interface Props {
  conversationId: string;
  /** Called once the messages around it are on the phone. */
  onFound(message: Message): void;
}

const styles = StyleSheet.create({ match: { marginTop: space.sm } });

function Match({ message, isOpening, onPress }: { message: Message; isOpening: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const { text, attachment, fromCrew, senderId, sentAt } = message;
  return (
    <Card testID="found-message" aria-busy={isOpening} onPress={onPress} style={styles.match}>
      {attachment && <FileLabel {...attachment} />}
      {text ? <Text>{text}</Text> : null}
      <CardFooter>
        <Text kind="small" tone="muted" numberOfLines={1} style={layout.grow}>
          {fromCrew ? t('chat.you') : senderId}
        </Text>
        <Text kind="code" tone="muted">
          {isOpening ? t('common.loading') : stampLabel(t, sentAt, mode)}
        </Text>
      </CardFooter>
    </Card>
  );
}

function Matches({ conversationId, q, onFound }: Props & { q: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const { items, error, loadMore, reload } = usePagedList(messageSearchQuery(session, conversationId, q));
  const opening = useMutation({ mutationFn: (message: Message) => loadMessagesAround(session, message) });
  const open = (message: Message) => opening.mutate(message, { onSuccess: () => onFound(message) });
  if (opening.isError) return <Failed error={opening.error} onRetry={() => open(opening.variables)} />;
  if (error) return <Failed error={error} onRetry={reload} />;
  if (!items) return <Loading />;
  if (items.length === 0) return <Empty icon="search" title={t('chat.noMatch')} hint={t('chat.noMatchHint')} />;
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => (
        <Match message={item} isOpening={item === opening.variables} onPress={() => open(item)} />
      )}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.gutter}
    />
  );
}

/** The server searches the whole history, which holds all that is loaded here. */
export function MessageSearch(props: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <View style={[layout.fill, layout.tightStack, { paddingBottom: bottom }]}>
      <View style={layout.gutter}>
        <Field
          autoFocus
          label={t('chat.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          returnKeyType="search"
        />
      </View>
      {q ? (
        <Matches key={q} {...props} q={q} />
      ) : (
        <Text kind="small" tone="muted" style={layout.gutter}>
          {t('chat.searchHint')}
        </Text>
      )}
    </View>
  );
}
