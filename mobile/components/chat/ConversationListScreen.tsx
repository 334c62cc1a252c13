import { router } from 'expo-router';
import { InboxList } from '@/components/inbox/InboxList';
import { Button, Empty, Page, TabHeader } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useText } from '@/hooks/useText';
import { loadMoreConversations, refreshConversations } from '@/services/chat/conversations';
import { useChat } from '@/stores/chat';
import { ConversationCard } from './ConversationCard';

export function ConversationListScreen() {
  const t = useText();
  const conversations = useChat((chat) => (chat.conversationsRead ? chat.conversations : undefined));
  const error = useChat((chat) => chat.conversationsError);
  const openGuide = () => router.push(routes.contacts);
  return (
    <Page>
      <TabHeader title={t('tabs.chat')}>
        <Button kind="quiet" icon="compose" label={t('chat.new')} onPress={openGuide} />
      </TabHeader>
      <InboxList
        items={conversations}
        error={error}
        loadMore={loadMoreConversations}
        reload={refreshConversations}
        Row={ConversationCard}
        empty={
          <Empty
            icon="chat"
            title={t('chat.none')}
            hint={t('chat.noneHint')}
            action={{ label: t('chat.findDesk'), onPress: openGuide }}
          />
        }
      />
    </Page>
  );
}
