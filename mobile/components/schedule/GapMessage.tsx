import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { dateWithYear, rangeLabel } from '@/lib/format';
import { syncNow } from '@/services/queries/sync';
import { useToday } from '@/stores/clock';
import type { Gap } from './listRows';

/** Three different reasons for an empty stretch, which crew must be able to tell apart. */
export function GapMessage({ kind, from, to }: Gap) {
  const { t } = useTranslation();
  const range = rangeLabel(t, from, to, useToday());
  const publishedThrough = useRoster().me?.publishedThrough;
  const session = useSession();
  if (kind === 'notDownloaded') {
    const action = { label: t('common.retry'), onPress: () => void syncNow(session) };
    return (
      <Empty icon="offline" title={t('blank.notDownloaded')} hint={t('gap.notDownloaded', { range })} action={action} />
    );
  }
  if (kind === 'noDuties') return <Empty icon="schedule" title={t('gap.noDuties')} hint={range} />;
  if (!publishedThrough) return <Empty icon="schedule" title={t('gap.noDuties')} hint={t('gap.nothingPublished')} />;
  const hint = from > publishedThrough ? t('gap.publishedThrough', { date: dateWithYear(t, publishedThrough) }) : range;
  return <Empty icon="time" title={t('blank.unpublished')} hint={hint} />;
}
