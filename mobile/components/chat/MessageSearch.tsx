import { MAX_SEARCH_LENGTH } from '@crewsched/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Empty, Failed, Field, Loading, layout } from '@/components/ui';
import { usePagedList } from '@/hooks/usePagedList';
import { useSession } from '@/hooks/useSession';
import { messageSearchQuery } from '@/services/queries/messages';
import { MessageList } from './MessageList';

const TYPING_PAUSE_MS = 250;

function Matches({ conversationId, q }: { conversationId: string; q: string }) {
  const { t } = useTranslation();
  const { items, error, loadMore, reload } = usePagedList(messageSearchQuery(useSession(), conversationId, q));
  if (error) return <Failed error={error} onRetry={reload} />;
  if (!items) return <Loading />;
  if (items.length === 0) return <Empty icon="search" title={t('chat.noMatch')} hint={t('chat.noMatchHint')} />;
  return <MessageList messages={[...items].reverse()} onReachOldest={loadMore} />;
}

/** The server searches the whole history, which holds all that is loaded here. */
export function MessageSearch({ conversationId }: { conversationId: string }) {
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
      <Matches key={q} conversationId={conversationId} q={q} />
    </View>
  );
}
