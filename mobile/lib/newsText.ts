// The words for a flight's status, shared by its card, the top panel and Flight Detail.
import {
  boundsOf,
  isDisrupted,
  isOffPlan,
  stepOf,
  type DutyDay,
  type FlightNews,
  type LiveTime,
  type Moment,
  type RosterContext,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import type { ToneName } from '@/theme';
import { durationLabel, joinFacts, minutesUntil, waitLabel } from './format';
import { airportWithCity } from './placeText';
import { stepPhrase } from './stepText';

type TimeText = (moment: Moment) => string;

export function newsTone(news: FlightNews): ToneName {
  if (isOffPlan(news)) return 'danger';
  return isDisrupted(news) ? 'warning' : 'accent';
}

/** "25 min late" */
export const latenessLabel = (t: TFunction, { shiftMin }: LiveTime) =>
  shiftMin === 0
    ? t('news.onTime')
    : t(shiftMin > 0 ? 'news.late' : 'news.early', { length: durationLabel(t, Math.abs(shiftMin)) });

/** "Estimated departure 08:40", or "Arrived 07:33". */
const liveTimeLabel = (t: TFunction, end: 'departure' | 'arrival', live: LiveTime, timeText: TimeText) =>
  t(`news.${end}.${live.isActual ? 'actual' : 'estimated'}`, { time: timeText(live) });

/** What matters most, and then the rest. */
export function newsFacts(t: TFunction, news: FlightNews, timeText: TimeText, context: RosterContext): string[] {
  const { state, divertedTo } = news;
  const [departure, arrival] = (['departure', 'arrival'] as const).map(
    (end) => news[end] && liveTimeLabel(t, end, news[end], timeText),
  );
  const leading = state === 'arrived' ? news.arrival : (news.departure ?? news.arrival);
  if (state === 'cancelled') return [t('news.cancelled')];
  const facts = divertedTo
    ? [t('news.diverted', { airport: airportWithCity(t, divertedTo, context) }), arrival]
    : !leading
      ? [t('news.asScheduled')]
      : leading === news.arrival
        ? [arrival, latenessLabel(t, leading), departure]
        : [departure, latenessLabel(t, leading), arrival];
  return facts.filter((fact) => fact !== undefined);
}

/** "as of 18 min ago" */
export function ageLabel(t: TFunction, { asOf }: FlightNews, now: number): string {
  const minutes = -minutesUntil(asOf, now);
  return minutes < 1 ? t('news.justNow') : t('news.age', { length: waitLabel(t, minutes) });
}

/** What a disrupted flight leaves as it was, so that nobody stays at home or goes home on its news alone. */
export function whatStandsLabel(
  t: TFunction,
  news: FlightNews,
  { day, isPending }: { day: DutyDay; isPending: boolean },
  now: number,
  timeText: TimeText,
): string {
  const duty = boundsOf(day);
  if (!duty || duty.endMs <= now || !isDisrupted(news)) return '';
  const calls = (['pickup', 'report'] as const)
    .flatMap((kind) => stepOf(day, kind) ?? [])
    .filter(({ epochMs }) => epochMs > now)
    .map((call) => stepPhrase(t, call, timeText(call)));
  const stands = joinFacts(
    [
      calls.length > 0 && t('news.callsStand', { count: calls.length, calls: calls.join(t('news.and')) }),
      (isOffPlan(news) || (calls.length === 0 && duty.startMs > now)) && t('news.dutyStands'),
    ],
    '\n',
  );
  // To say that the approved duty stands would contradict what staff now ask.
  return stands && isPending ? t('news.movesNothing') : stands;
}
