// What the top panel says of the next thing to do.
import {
  isAbroad,
  isDisrupted,
  isOffPlan,
  isStandbyJob,
  isWaiting,
  newsOf,
  readClock,
  shownOffsetMin,
  travels,
  type Moment,
  type RosterContext,
  type Upcoming,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { cardTime, fullDate, joinFacts, minutesUntil, namedFrom, waitLabel } from '@/lib/format';
import { ageLabel, latenessLabel, newsFacts, newsTone, whatStandsLabel } from '@/lib/newsText';
import { cityName, placeWithCode, routeName } from '@/lib/placeText';
import { callsPhrase, jobName } from '@/lib/stepText';

export interface Setting {
  now: number;
  mode: ZoneMode;
  context: RosterContext;
  /** The clock that the person is living on, now. Absent while the app cannot check the time. */
  ownClock?: Moment;
  /** The stay that the duty ends. */
  stay?: { airport: string; hotel?: string };
  /** A change to the duty is waiting. */
  isPending?: boolean;
}

/** The flight is off its schedule, and the news gives no other time for this step. */
function isOutdated({ step, live, onDuty }: Upcoming): boolean {
  const news = step.job && newsOf(step.job);
  return (
    onDuty && !live && news !== undefined && (step.kind === 'jobEnd' ? isDisrupted(news) : news.state === 'cancelled')
  );
}

function stepName(t: TFunction, upcoming: Upcoming): string {
  const { duty, step, live, onDuty } = upcoming;
  if (!step.job) return t(`next.${step.kind as 'pickup' | 'report' | 'release'}`);
  const name = jobName(step.job);
  const isEnd = step.kind === 'jobEnd';
  if (step === duty.ready && !onDuty) return joinFacts([t('next.start'), name]);
  if (step.job.status?.cancelled) return t('next.cancelled', { name });
  if (!travels(step.job)) return t(isEnd ? 'next.jobEnds' : 'next.jobStarts', { name });
  const movement = t(isEnd ? 'next.arrives' : 'next.departs', { name });
  if (isOutdated(upcoming)) return t('next.scheduled', { step: movement });
  return live && !live.isActual ? t('next.estimated', { step: movement }) : movement;
}

function heading(t: TFunction, upcoming: Upcoming, { now, context, ownClock }: Setting): string {
  if (!ownClock) return stepName(t, upcoming);
  const { duty, step, live, onDuty } = upcoming;
  const isStandingBy = step.kind === 'jobEnd' && step.job && isStandbyJob(step.job, duty.day, context);
  const minutes = minutesUntil((live ?? step).utc, now);
  return joinFacts([
    onDuty && t(isStandingBy || isWaiting(duty, context) ? 'next.onStandby' : 'next.onDuty'),
    stepName(t, upcoming),
    !isOutdated(upcoming) && (minutes > 0 ? t('next.in', { length: waitLabel(t, minutes) }) : t('next.passed')),
  ]);
}

/** "Today" and "tomorrow" are said only on the person's own clock. On any other they would name the wrong day. */
function readOn(t: TFunction, moment: Moment, mode: ZoneMode, { ownClock }: Setting) {
  const { date, time } = readClock(moment, mode);
  const isOwn = ownClock && (mode === 'LCL' || shownOffsetMin(moment, mode) === ownClock.offsetMin);
  const today = isOwn && readClock(ownClock, 'LCL').date;
  const isSameDay = today && today === readClock({ ...moment, utc: ownClock.utc }, mode).date;
  return { time, date: isSameDay ? namedFrom(t, today, date, fullDate) : fullDate(t, date) };
}

/** A pick-up is from the hotel. A duty with no jobs is wherever the person then is. */
function placeText(t: TFunction, { step, duty }: Upcoming, airport: string, { context, stay }: Setting) {
  if (step.kind === 'pickup') return stay?.hotel;
  const place = placeWithCode(t, airport, context);
  const job = step.job ?? (step.kind === 'report' ? duty.steps[duty.steps.indexOf(step) + 1]?.job : undefined);
  if (!step.job || !travels(step.job)) return joinFacts([job?.place, place]);
  const arrAirport = step.job.status?.divertedTo ?? step.job.arrAirport;
  return routeName(t, { depAirport: step.job.depAirport, arrAirport }, context);
}

/** The news of the step's own flight, and the worst that bears on the rest of the duty. */
function newsLines(t: TFunction, { duty, step, live }: Upcoming, { now, mode, context, isPending = false }: Setting) {
  const reports = duty.day.jobs.flatMap((job) => {
    const news = newsOf(job);
    return news ? { job, news } : [];
  });
  const troubled = reports.filter(
    ({ job, news }) =>
      job !== step.job && (news.divertedTo || (isDisrupted(news) && Date.parse(job.startUtc) >= step.epochMs)),
  );
  const worst = troubled.find(({ news }) => isOffPlan(news)) ?? troubled[0];
  const timeText = (moment: Moment) => cardTime(moment, mode, readClock(live ?? step, mode).date);
  return reports
    .filter((report) => report.job === step.job || report === worst)
    .map(({ job, news }) => {
      const isShown = live && job === step.job && !news.divertedTo;
      const facts = isShown
        ? [t('news.scheduled', { time: timeText(step) }), latenessLabel(t, live)]
        : [job !== step.job && jobName(job), ...newsFacts(t, news, timeText, context).slice(0, 2)];
      return {
        tone: newsTone(news),
        facts: [...facts, ageLabel(t, news, now)],
        stands: whatStandsLabel(t, news, { day: duty.day, isPending }, now, timeText),
      };
    });
}

export function panelText(t: TFunction, upcoming: Upcoming, setting: Setting) {
  const { mode, context, stay } = setting;
  const { step, live, duty, laterCalls } = upcoming;
  const moment = live ?? step;
  const airport = moment.airport ?? stay?.airport ?? context.baseOn(duty.day.date);
  // A time with no airport is on the base's clock, wherever the person is.
  const city = cityName(t, moment.airport ?? context.baseOn(duty.day.date), context);
  const { time, date } = readOn(t, moment, mode, setting);
  const needsLocal = mode !== 'LCL' && isAbroad(moment, context);
  const calls = callsPhrase(t, laterCalls, { mode, date: readClock(moment, mode).date, isZoneKnown: !needsLocal });
  const place = placeText(t, upcoming, airport, setting);
  return {
    heading: heading(t, upcoming, setting),
    nowAbroad: nowAbroadText(t, setting, moment),
    time,
    date: t('time.dateAndZone', { date, zone: mode === 'LCL' ? city : mode }),
    localTime: needsLocal ? t('next.localTime', { ...readOn(t, moment, 'LCL', setting), city }) : undefined,
    detail: [place, calls && t('next.then', { calls })],
    news: newsLines(t, upcoming, setting),
  };
}

/** "report Wed 10 Feb, 09:00 JST at HND" */
export const approvedText = (t: TFunction, approved: Upcoming | undefined, mode: ZoneMode) =>
  t('next.approved', {
    step: approved ? callsPhrase(t, [approved.step, ...approved.laterCalls], { mode }) : t('next.noneApproved'),
  });

/** It names its city, unless the panel's own time is on that clock and already does. */
export function nowAbroadText(t: TFunction, { ownClock, context, mode }: Setting, shown?: Moment): string | undefined {
  if (!ownClock?.airport || !isAbroad(ownClock, context)) return undefined;
  const isNamed = mode === 'LCL' && shown?.offsetMin === ownClock.offsetMin;
  const city = cityName(t, ownClock.airport, context);
  return t(isNamed ? 'next.now' : 'next.nowIn', { time: readClock(ownClock, 'LCL').time, city });
}
