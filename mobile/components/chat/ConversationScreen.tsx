import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StaleBanner } from '@/components/inbox/StaleBanner';
import { AboveKeyboard, BackHeader, Empty, Failed, IconButton, Loading, Page, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { hasStatus } from '@/lib/apiError';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSearch } from './MessageSearch';
import { TopicQuote } from './TopicQuote';
import { useConversation } from './useConversation';

const styles = StyleSheet.create({
  // On a phone held sideways, it gives up its room so that the composer stays above the keyboard.
  context: { flexShrink: 1, overflow: 'hidden' },
});

export function ConversationScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { conversation, messages, unsent, loaded, error, loadOlder, reload } = useConversation(id);
  const [isSearching, setSearching] = useState(false);
  if (hasStatus(error, 404)) return <Redirect href={routes.chat} />;

  const hasRows = messages.length + unsent.length > 0;
  const history = hasRows ? (
    <MessageList messages={messages} unsent={unsent} onReachOldest={loadOlder} />
  ) : error ? (
    <Failed error={error} onRetry={reload} />
  ) : loaded ? (
    <Empty icon="chat" title={t('chat.nothingYet')} hint={t('chat.nothingYetHint')} />
  ) : (
    <Loading />
  );

  return (
    <AboveKeyboard bottomInset={bottom} style={layout.fill}>
      <Page>
        <BackHeader title={conversation?.contactDesk ?? t('tabs.chat')} parent={routes.chat}>
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'chat.closeSearch' : 'chat.search')}
            onPress={() => setSearching(!isSearching)}
          />
        </BackHeader>
        {isSearching ? (
          <MessageSearch conversationId={id} />
        ) : (
          <>
            <View style={[layout.gutter, layout.tightStack, styles.context]}>
              {conversation && <TopicQuote conversation={conversation} />}
              {hasRows && <StaleBanner error={error} onRetry={reload} />}
            </View>
            <View key={id} style={layout.fill}>
              {history}
            </View>
            <Composer conversationId={id} />
          </>
        )}
      </Page>
    </AboveKeyboard>
  );
}
