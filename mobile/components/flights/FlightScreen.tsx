import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Empty, Failed, Loading, Page, PageScroll, Tag, layout } from '@/components/ui';
import { routes, type ChangeColumn } from '@/constants/routes';
import { dateWithYear } from '@/lib/format';
import { endsOfRecord } from './ends';
import { FlightRecord } from './FlightRecord';
import { FlightTimes } from './FlightTimes';
import { RecordNote, RosterNote } from './RosterNotes';
import { StatusNote } from './StatusNote';
import { useFlight } from './useFlight';

const Awaited = ({ error, retry }: { error: unknown; retry(): void }) =>
  error ? <Failed error={error} onRetry={retry} /> : <Loading />;

function FlightDetail({ leg, record, schedule, news, isMonthKnown }: ReturnType<typeof useFlight>) {
  const { t } = useTranslation();
  const { flight } = record;
  // The record follows a swap of aircraft, but a change must be shown as it was sent.
  const aircraft =
    (leg?.version !== 'approved' && leg?.job.aircraftType) || (flight?.aircraftType ?? leg?.job.aircraftType);
  return (
    <>
      {schedule && (
        <>
          <RosterNote leg={leg} isMonthKnown={isMonthKnown} />
          {news && <StatusNote news={news} leg={leg} scheduled={schedule.ends} />}
          <FlightTimes {...schedule} version={leg?.version} news={news} />
          {leg && flight && <RecordNote leg={leg} recorded={endsOfRecord(flight)} />}
          <View style={[layout.wrap, layout.tightStack]}>
            {leg?.job.deadhead && <Tag tone="info" label={t('duty.deadhead')} />}
            {aircraft ? <Tag label={t('flight.aircraft', { value: aircraft })} /> : null}
            {flight && <Tag label={t('flight.opDate', { date: dateWithYear(t, flight.opDate) })} />}
          </View>
        </>
      )}
      {flight ? (
        <FlightRecord flight={flight} />
      ) : !record.isMissing ? (
        <Awaited {...record} />
      ) : leg ? (
        <Empty icon="flight" title={t('flight.noRecord')} hint={t('flight.noRecordHint')} />
      ) : (
        <Loading />
      )}
    </>
  );
}

export function FlightScreen() {
  const { t } = useTranslation();
  const { id, changeId, side } = useLocalSearchParams<{ id: string } & Partial<ChangeColumn>>();
  const detail = useFlight(id, { changeId, side });
  const { leg, record, missingColumn, isGone } = detail;
  if (isGone) return <Redirect href={routes.schedule} />;
  return (
    <Page>
      <BackHeader title={leg?.job.flightNo ?? record.flight?.flightNo ?? t('flight.title')} parent={routes.schedule}>
        <ZoneSelector />
      </BackHeader>
      <PageScroll>
        <SyncBanners />
        {missingColumn ? <Awaited {...missingColumn} /> : <FlightDetail {...detail} />}
      </PageScroll>
    </Page>
  );
}
