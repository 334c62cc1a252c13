import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/InboxList';
import { Button, Empty, Page, TabHeader } from '@/components/ui';
import { routes } from '@/constants/routes';
import { ConversationCard } from './ConversationCard';
import { useConversationList } from './useConversationList';

export function ConversationListScreen() {
  const { t } = useTranslation();
  const list = useConversationList();
  const openGuide = () => router.push(routes.contacts);
  return (
    <Page>
      <TabHeader title={t('tabs.chat')}>
        <Button compact icon="compose" label={t('chat.new')} onPress={openGuide} />
      </TabHeader>
      <InboxList
        {...list}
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
