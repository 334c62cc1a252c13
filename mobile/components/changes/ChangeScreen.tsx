import type { ScheduleChange } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChangeActions } from '@/components/approval/ChangeActions';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Failed, Loading, Page } from '@/components/ui';
import { routes } from '@/constants/routes';
import { hasStatus } from '@/lib/apiError';
import { rangeLabel } from '@/lib/format';
import { unbroken } from '@/lib/unbroken';
import { useToday } from '@/stores/clock';
import { textScale } from '@/theme';
import { ChangeReview } from './ChangeReview';
import { useChangeAndLatest } from './useChange';
import { useMarkSeen } from './useSeen';

/** The title wraps beside the zones to save a small screen a row, unless large text or a year makes it too wide. */
const titleLinesFor = (title: string) => (textScale > 1 || /\d{4}/.test(title) ? undefined : 3);

function OpenChange({ change, latestId }: { change: ScheduleChange; latestId?: string }) {
  useMarkSeen(change);
  return (
    <>
      <ChangeReview change={change} />
      <ChangeActions change={latestId && latestId !== change.id ? { ...change, supersededBy: latestId } : change} />
    </>
  );
}

export function ChangeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { change, latestId, error, retry } = useChangeAndLatest(id);
  if (!change && hasStatus(error, 404)) return <Redirect href={routes.changes} />;
  const title = change ? unbroken(rangeLabel(t, change.fromDate, change.toDate, today)) : t('tabs.changes');
  return (
    <Page>
      <BackHeader title={title} titleLines={titleLinesFor(title)} parent={routes.changes}>
        <ZoneSelector />
      </BackHeader>
      {change ? (
        <OpenChange key={change.id} change={change} latestId={latestId} />
      ) : error ? (
        <Failed error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
