import type { ScheduleChange } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeActions } from '@/components/approval/ChangeActions';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Failed, Loading, Page, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { hasStatus } from '@/lib/apiError';
import { rangeLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { ChangeStanding } from './ChangeStanding';
import { Comparison } from './Comparison';
import { ImpactSummary } from './ImpactSummary';
import { useChange, useReview } from './useChange';

function Review({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const { dates, summary, reader } = useReview(change);
  const header = (
    <View style={layout.stack}>
      <SyncBanners />
      <ChangeStanding change={change} />
      {change.reason ? <Text>{t('changes.reason', { reason: change.reason })}</Text> : null}
      <ImpactSummary summary={summary} reader={reader} />
    </View>
  );
  return (
    <>
      <Comparison days={dates} summary={header} />
      <ChangeActions change={change} />
    </>
  );
}

export function ChangeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { change, error, retry } = useChange(id);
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
        <Review key={change.id} change={change} />
      ) : error ? (
        <Failed error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
