import { Empty } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { dateWithYear, rangeLabel } from '@/lib/format';
import { refreshRoster } from '@/services/rosterSync';
import { useToday } from '@/stores/clock';
import type { Gap } from '@/stores/listRows';
import { useRoster } from '@/stores/roster';

/** Three different reasons for an empty stretch, which crew must be able to tell apart. */
export function GapMessage({ kind, from, to }: Gap) {
  const t = useText();
  const range = rangeLabel(from, to, useToday());
  const publishedThrough = useRoster((state) => state.me?.data.publishedThrough);
  if (kind === 'notDownloaded') {
    const action = { label: t('common.retry'), onPress: () => void refreshRoster() };
    return (
      <Empty icon="offline" title={t('blank.notDownloaded')} hint={t('gap.notDownloaded', { range })} action={action} />
    );
  }
  if (kind === 'noDuties') return <Empty icon="schedule" title={t('gap.noDuties')} hint={range} />;
  if (!publishedThrough) return <Empty icon="schedule" title={t('gap.noDuties')} hint={t('gap.nothingPublished')} />;
  const hint = from > publishedThrough ? t('gap.publishedThrough', { date: dateWithYear(publishedThrough) }) : range;
  return <Empty icon="time" title={t('blank.unpublished')} hint={hint} />;
}
