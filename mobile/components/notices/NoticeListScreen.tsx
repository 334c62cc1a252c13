import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/InboxList';
import { pastFirstPage, useRaised } from '@/components/inbox/useRaised';
import { Banner, Empty, IconButton, Page, TabHeader } from '@/components/ui';
import { usePagedList } from '@/hooks/usePagedList';
import { useSession } from '@/hooks/useSession';
import { useUnread } from '@/hooks/useUnread';
import { dateWithYear, joinFacts } from '@/lib/format';
import { noticeQuery, noticesQuery } from '@/services/queries/notices';
import { NoticeCard } from './NoticeCard';
import { NoticeSearchSheet } from './NoticeSearchSheet';
import { NO_SEARCH, type NoticeCriteria } from './useNoticeSearchForm';

const criteriaLabel = (t: TFunction, { from, to, q, sender }: NoticeCriteria) =>
  joinFacts([
    q && t('notices.withKeyword', { value: q }),
    sender && t('notices.withSender', { value: sender }),
    from && t('notices.since', { date: dateWithYear(t, from) }),
    to && t('notices.until', { date: dateWithYear(t, to) }),
  ]);

export function NoticeListScreen() {
  const { t } = useTranslation();
  const [criteria, setCriteria] = useState(NO_SEARCH);
  const [isEditing, setEditing] = useState(false);
  const session = useSession();
  const list = usePagedList(noticesQuery(session, criteria));
  const searchedFor = criteriaLabel(t, criteria);
  // A correction keeps its notice's date.
  const corrected = useUnread().notices.flatMap(({ id, revision }) => (revision > 0 && !searchedFor ? id : []));
  const items = useRaised(list.items, pastFirstPage(list.items, corrected), (id) => noticeQuery(session, id));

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
        items={items}
        Row={NoticeCard}
        banner={
          searchedFor ? (
            <Banner
              pinned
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
