import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsInSight } from '@/hooks/useIsInSight';
import { useSession } from '@/hooks/useSession';
import { hasStatus } from '@/lib/apiError';
import { listedNotice, noticeQuery } from '@/services/queries/notices';
import { noteNoticeRead } from '@/services/queries/receipts';
import { showToast } from '@/stores/toast';

/** Reads a notice, and marks it read once it is in sight. */
export function useNotice(id: string) {
  const { t } = useTranslation();
  const session = useSession();
  const { data, error, refetch } = useQuery(noticeQuery(session, id));
  // Offline, the list may hold a correction that came after this was last opened.
  const listed = listedNotice(session, id);
  const notice = listed && data && listed.revision > data.revision ? listed : data;

  const isInSight = useIsInSight();
  const revision = isInSight && notice?.read === false ? notice.revision : undefined;
  useEffect(() => {
    if (revision !== undefined) noteNoticeRead(session, { id, revision });
  }, [session, id, revision]);

  const isGone = hasStatus(error, 404);
  const wasWithdrawn = isGone && notice !== undefined;
  useEffect(() => {
    if (!wasWithdrawn) return;
    showToast(t('notices.withdrawn'));
    // Its failure would otherwise outlast the notice's being published again.
    return () => session.cache.removeQueries(noticeQuery(session, id));
  }, [session, id, wasWithdrawn, t]);
  return { notice, isGone, error, retry: () => void refetch() };
}
