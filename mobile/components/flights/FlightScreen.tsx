import { jobEnd, jobStart, type Flight } from '@crewsched/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Banner, Card, Empty, Failed, Loading, Page, PageScroll, Tag, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { dateWithYear, momentLabel } from '@/lib/format';
import { useZoneMode } from '@/stores/preferences';
import { FlightRecord } from './FlightRecord';
import { FlightTimes } from './FlightTimes';
import { useFlight } from './useFlight';

const scheduledTimes = (flight: Flight) => ({
  departure: { utc: flight.stdUtc, offsetMin: flight.stdOffsetMin, airport: flight.depAirport },
  arrival: { utc: flight.staUtc, offsetMin: flight.staOffsetMin, airport: flight.arrAirport },
});

export function FlightScreen() {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { flight, job, day, onRoster, pendingChangeId, hasNoRecord, isRosterKnown, error, retry } = useFlight(id);
  if (hasNoRecord && isRosterKnown && !job) return <Redirect href={routes.schedule} />;

  const times = flight ? scheduledTimes(flight) : job && { departure: jobStart(job), arrival: jobEnd(job) };
  const aircraft = flight?.aircraftType ?? job?.aircraftType;
  const differsFromRoster =
    onRoster && flight && job && (flight.stdUtc !== job.startUtc || flight.staUtc !== job.endUtc);
  return (
    <Page>
      <BackHeader title={flight?.flightNo ?? job?.flightNo ?? t('flight.title')} parent={routes.schedule}>
        <ZoneSelector />
      </BackHeader>
      <PageScroll>
        <SyncBanners />
        {pendingChangeId ? (
          <Banner
            tone="warning"
            icon="change"
            text={t('pending.marker')}
            onPress={() => router.push(routes.change(pendingChangeId))}
          />
        ) : null}
        {job && !onRoster && <Banner tone="info" icon="info" text={t('flight.notOnRoster')} />}
        {times && (
          <Card style={layout.stack}>
            <FlightTimes {...times} dutyDate={day?.date ?? flight?.opDate ?? ''} />
            <View style={[layout.wrap, layout.tightStack]}>
              {aircraft ? <Tag label={t('compare.aircraft', { value: aircraft })} /> : null}
              {flight && <Tag label={t('flight.opDate', { date: dateWithYear(t, flight.opDate) })} />}
              {job?.deadhead && <Tag tone="info" label={t('duty.deadhead')} />}
            </View>
          </Card>
        )}
        {differsFromRoster && (
          <Banner
            tone="warning"
            icon="warning"
            text={t('flight.rosterDiffers', {
              start: momentLabel(t, jobStart(job), mode),
              end: momentLabel(t, jobEnd(job), mode),
            })}
          />
        )}
        {flight ? (
          <FlightRecord flight={flight} />
        ) : hasNoRecord ? (
          <Empty icon="flight" title={t('flight.noRecord')} hint={t('flight.noRecordHint')} />
        ) : error ? (
          <Failed error={error} onRetry={retry} />
        ) : (
          <Loading />
        )}
      </PageScroll>
    </Page>
  );
}
