import type { Notice } from '@crewsched/core';
import { useState } from 'react';
import { InboxList } from '@/components/inbox/InboxList';
import { Banner, Empty, IconButton, Page, TabHeader } from '@/components/ui';
import { NO_SEARCH, type NoticeCriteria } from '@/hooks/useNoticeSearchForm';
import { usePagedList } from '@/hooks/usePagedList';
import { useText } from '@/hooks/useText';
import { dateWithYear, joinFacts } from '@/lib/format';
import { t as translate } from '@/lib/i18n';
import { NOTICE_LISTS } from '@/services/notices';
import { NoticeCard } from './NoticeCard';
import { NoticeSearchSheet } from './NoticeSearchSheet';

const criteriaLabel = ({ from, to, q, sender }: NoticeCriteria) =>
  joinFacts([
    q && translate('notices.withKeyword', { value: q }),
    sender && translate('notices.withSender', { value: sender }),
    from && translate('notices.since', { date: dateWithYear(from) }),
    to && translate('notices.until', { date: dateWithYear(to) }),
  ]);

export function NoticeListScreen() {
  const t = useText();
  const [criteria, setCriteria] = useState(NO_SEARCH);
  const [isEditing, setEditing] = useState(false);
  const list = usePagedList<Notice>(NOTICE_LISTS, '/notices', criteria);
  const searchedFor = criteriaLabel(criteria);

  function search(chosen: NoticeCriteria) {
    setCriteria(chosen);
    setEditing(false);
  }

  return (
    <Page>
      <TabHeader title={t('tabs.notices')}>
        <IconButton icon="search" label={t('notices.search')} onPress={() => setEditing(true)} />
      </TabHeader>
      <InboxList
        key={searchedFor}
        {...list}
        Row={NoticeCard}
        banner={
          searchedFor ? (
            <Banner
              tone="accent"
              icon="search"
              text={searchedFor}
              actionLabel={t('notices.clear')}
              onPress={() => search(NO_SEARCH)}
            />
          ) : null
        }
        empty={
          <Empty
            icon="notices"
            title={t('notices.none')}
            hint={t(searchedFor ? 'notices.noMatchHint' : 'notices.noneHint')}
          />
        }
      />
      {isEditing && <NoticeSearchSheet criteria={criteria} onSearch={search} onClose={() => setEditing(false)} />}
    </Page>
  );
}
