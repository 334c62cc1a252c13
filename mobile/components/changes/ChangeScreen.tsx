import type { ScheduleChange } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChangeActions } from '@/components/approval/ChangeActions';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Failed, Loading, Page } from '@/components/ui';
import { routes } from '@/constants/routes';
import { hasStatus } from '@/lib/apiError';
import { rangeLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { ChangeReview } from './ChangeReview';
import { useChangeAndLatest } from './useChange';
import { useMarkSeen } from './useSeen';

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
  return (
    <Page>
      <BackHeader
        title={change ? rangeLabel(t, change.fromDate, change.toDate, today) : t('tabs.changes')}
        parent={routes.changes}
      >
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
