import type { Message } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StaleBanner } from '@/components/inbox/StaleBanner';
import { AboveKeyboard, BackHeader, Empty, Failed, IconButton, Loading, Page, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useIsInSight } from '@/hooks/useIsInSight';
import { useSession } from '@/hooks/useSession';
import { hasStatus } from '@/lib/apiError';
import { conversationQuery } from '@/services/queries/conversations';
import { Composer } from './Composer';
import { MessageList, type MessageListRef } from './MessageList';
import { MessageSearch } from './MessageSearch';
import { TopicQuote } from './TopicQuote';
import { UnreadBanner } from './UnreadBanner';
import { useHistory } from './useHistory';

const styles = StyleSheet.create({
  // On a phone held sideways, it gives up its room so that the composer stays above the keyboard.
  context: { flexShrink: 1, overflow: 'hidden' },
});

function Conversation({ id }: { id: string }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const session = useSession();
  // For its desk and topic, which never alter.
  const { data: conversation } = useQuery({ ...conversationQuery(session, id), staleTime: Infinity });
  const history = useHistory(id);
  const list = useRef<MessageListRef>(null);
  const [isSearching, setSearching] = useState(false);
  const isInSight = useIsInSight();
  useEffect(() => (isInSight ? session.alerts.enterConversation(id) : undefined), [isInSight, session, id]);
  const { error, reload } = history;
  if (hasStatus(error, 404)) return <Redirect href={routes.chat} />;

  function showFound({ seq }: Message) {
    history.jumpTo(seq);
    setSearching(false);
  }

  function toggleSearch() {
    history.jumpTo('unread');
    setSearching(!isSearching);
  }

  const hasRows = history.messages.length + history.unsent.length > 0;
  const rows = hasRows ? (
    <MessageList key={history.jumpCount} ref={list} history={history} desk={conversation?.contactDesk} />
  ) : error ? (
    <Failed error={error} onRetry={reload} />
  ) : history.isLoaded ? (
    <Empty icon="chat" title={t('chat.nothingYet')} hint={t('chat.nothingYetHint')} />
  ) : (
    <Loading />
  );

  return (
    <AboveKeyboard bottomInset={bottom} style={layout.fill}>
      <Page>
        <BackHeader title={conversation?.contactDesk ?? t('tabs.chat')} titleLines={2} parent={routes.chat}>
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'chat.closeSearch' : 'chat.search')}
            onPress={toggleSearch}
          />
        </BackHeader>
        {isSearching ? (
          <>
            <UnreadBanner count={history.unread.length} onPress={toggleSearch} />
            <MessageSearch conversationId={id} onFound={showFound} />
          </>
        ) : (
          <>
            <View style={[layout.gutter, layout.tightStack, styles.context]}>
              {conversation && <TopicQuote conversation={conversation} />}
              {hasRows && <StaleBanner error={error} onRetry={reload} />}
            </View>
            <View style={layout.fill}>{rows}</View>
            <Composer conversationId={id} onSend={() => list.current?.showEnd()} />
          </>
        )}
      </Page>
    </AboveKeyboard>
  );
}

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Conversation key={id} id={id} />;
}
