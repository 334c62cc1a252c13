import type { ScheduleChange } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Failed, Loading, Page, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useChange, useReview } from '@/hooks/useChange';
import { useText } from '@/hooks/useText';
import { hasStatus } from '@/lib/apiError';
import { rangeLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { ChangeActions } from './ChangeActions';
import { ChangeStanding } from './ChangeStanding';
import { Comparison } from './Comparison';
import { ImpactSummary } from './ImpactSummary';

function Review({ change }: { change: ScheduleChange }) {
  const t = useText();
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
  const t = useText();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { change, error, retry } = useChange(id);
  if (!change && hasStatus(error, 404)) return <Redirect href={routes.changes} />;
  return (
    <Page>
      <BackHeader
        title={change ? rangeLabel(change.fromDate, change.toDate, today) : t('tabs.changes')}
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
