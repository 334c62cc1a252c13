// One sentence for each thing that a change can mean. A weekday comes from the same clock as its time.
import {
  DAY_MS,
  JST_OFFSET_MIN,
  MINUTE_MS,
  callsOf,
  dateAt,
  goesElsewhere,
  hoursAndMinutes,
  inSameCity,
  jobEnd,
  jobStart,
  jstDate,
  localDatesOf,
  minutesBetween,
  monthOf,
  readClock,
  travels,
  type ChangeContent,
  type Impact,
  type Job,
  type NumberedDuty,
  type RosterContext,
  type ShiftImpact,
  type Sides,
  type Stay,
  type Step,
  type SummaryLine,
  type ZoneMode,
} from '@crewsched/core';
import type { ParseKeys, TFunction } from 'i18next';
import { dayLabel, durationLabel, fullDate, joinFacts, routeLabel, waitLabel } from './format';
import { windowEnd, windowLabel } from './hourText';
import { airportWithCity, cityName } from './placeText';
import { callsPhrase, jobName, stepPhrase, timeAndPlace, timePhrase } from './stepText';

/** Who reads a summary, and when. */
export interface Reader {
  mode: ZoneMode;
  context: RosterContext;
  /** Absent for a change that is settled, whose summary counts down to nothing. */
  now?: number;
  nameDate(date: string): string;
}

/** Its parts in order. Every second one is to be taken in first. */
type Sentence = string[];

/** A day of the month alone would be ambiguous in a change that crosses a month's end. */
export const dateNamer =
  (t: TFunction, { fromDate, toDate }: Pick<ChangeContent, 'fromDate' | 'toDate'>) =>
  (date: string) =>
    (monthOf(fromDate) === monthOf(toDate) ? dayLabel : fullDate)(t, date);

type SentenceKey = ParseKeys extends infer Key ? (Key extends `impact.${infer Name}` ? Name : never) : never;

/** A template stresses what stands between asterisks. Those in staff's own words hide as NUL, which no text may hold. */
function say(t: TFunction, key: SentenceKey, words: Record<string, string | number>): string {
  const hidden = Object.entries(words).map(([name, value]) => [name, String(value).replaceAll('*', '\0')]);
  return t(`impact.${key}`, Object.fromEntries(hidden)) as string;
}

const listOf = (t: TFunction, items: string[]) => items.join(t('common.comma'));

const shiftLabel = (t: TFunction, minutes: number) =>
  t(minutes < 0 ? 'impact.earlier' : 'impact.later', { length: durationLabel(t, Math.abs(minutes)) });

/** A duty goes by the day of its report, else of its start. */
function dutyWords(t: TFunction, { duty, ordinal }: NumberedDuty, reader: Reader) {
  const { date } = readClock(duty.steps.find(({ kind }) => kind === 'report') ?? duty.start, reader.mode);
  const day = reader.nameDate(date);
  return { day: ordinal ? t('impact.dutyOfDate', { day, ordinal }) : day, style: { ...reader, date } };
}

const hasPassed = (t: TFunction, step: Step, { now }: Reader) =>
  now !== undefined && step.epochMs <= now && t('impact.hasPassed');

function shiftText(t: TFunction, shift: ShiftImpact, reader: Reader): string {
  const { before, after, edge, minutes } = shift;
  const { day, style } = dutyWords(t, shift, reader);
  const isSameStep = before.kind === after.kind && after.kind !== 'jobStart' && after.kind !== 'jobEnd';
  const newDate = readClock(after, reader.mode).date;
  const crossesMidnight = readClock(before, reader.mode).date !== newDate;
  const time = timeAndPlace(t, after, crossesMidnight ? reader : style);
  const text = say(t, crossesMidnight ? 'shiftAcrossMidnight' : newDate === style.date ? 'shift' : 'shiftOvernight', {
    subject: t(`impact.subject.${isSameStep ? (after.kind as 'pickup' | 'report' | 'release') : edge}`),
    shift: shiftLabel(t, minutes),
    day,
    before: timePhrase(t, before, reader),
    after: isSameStep ? time : stepPhrase(t, after, time),
  });
  const isMissed = edge === 'start' && shift.duty.end.epochMs > (reader.now ?? Infinity);
  return joinFacts([text, isMissed && hasPassed(t, after, reader)], '');
}

function smallShiftsText(t: TFunction, shifts: ShiftImpact[], reader: Reader): string {
  const items = shifts.map(({ after, minutes }) =>
    t('impact.smallShift', { step: stepPhrase(t, after, timePhrase(t, after, reader)), shift: shiftLabel(t, minutes) }),
  );
  return say(t, 'smallShifts', { shifts: items.join(t('common.semicolon')) });
}

function callOutText(t: TFunction, impact: Extract<Impact, { kind: 'callOut' }>, reader: Reader): string {
  const { calls, duty, standby } = impact;
  const [first = duty.ready] = calls;
  const { day, style } = dutyWords(t, impact, reader);
  const waitMs = first.epochMs - (reader.now ?? Infinity);
  const minutes = first === duty.ready ? minutesBetween(standby.ready.utc, first.utc) : 0;
  // To someone whose standby has begun, nothing starts later.
  const isCompared = minutes < 0 || (minutes > 0 && standby.ready.epochMs > (reader.now ?? Infinity));
  return joinFacts(
    [
      say(t, 'callOut', { day, calls: callsPhrase(t, calls, style) }),
      waitMs > 0 && waitMs < DAY_MS && say(t, 'inLength', { length: durationLabel(t, Math.ceil(waitMs / MINUTE_MS)) }),
      isCompared && say(t, 'thanStandby', { shift: shiftLabel(t, minutes) }),
      hasPassed(t, first, reader),
    ],
    '',
  );
}

function dutyAddedText(t: TFunction, impact: Extract<Impact, { kind: 'dutyAdded' }>, reader: Reader): string {
  const { duty, replaces, earlierByMin } = impact;
  const { date } = duty.day;
  // A day off is a date of the roster, whatever the clock.
  const { day, style } = replaces
    ? { day: reader.nameDate(date), style: { ...reader, date } }
    : dutyWords(t, impact, reader);
  const calls = callsPhrase(t, callsOf(duty), style);
  return joinFacts(
    [
      say(t, replaces === 'OFF' ? 'dutyOnDayOff' : replaces ? 'dutyOnLeave' : 'dutyAdded', { day, calls }),
      earlierByMin !== undefined && say(t, 'thanBefore', { shift: shiftLabel(t, -earlierByMin) }),
    ],
    '',
  );
}

const asLocal = (t: TFunction, span: string, { arrival }: Stay) =>
  arrival.end.offsetMin === JST_OFFSET_MIN ? span : t('impact.span.local', { span });

function staySpan(t: TFunction, stay: Stay, { nameDate, now }: Reader): string {
  const { from, to, nights } = localDatesOf(stay);
  const { offsetMin } = stay.arrival.end;
  if (nights === 1 && now !== undefined && dateAt(now, offsetMin) === from) return t('impact.span.tonight');
  const span = t(`impact.span.${!to ? 'open' : nights === 0 ? 'day' : nights === 1 ? 'night' : 'nights'}`, {
    from: nameDate(from),
    to: to && nameDate(to),
  });
  return asLocal(t, span, stay);
}

function alteredStayText(t: TFunction, { stay, former }: Record<'stay' | 'former', Stay>, reader: Reader): string {
  const city = cityName(t, stay.airport, reader.context);
  const before = localDatesOf(former);
  const after = localDatesOf(stay);
  if (before.from !== after.from || !before.to || !after.to) {
    return say(t, 'stayAltered', { city, span: staySpan(t, stay, reader), before: staySpan(t, former, reader) });
  }
  return asLocal(
    t,
    say(t, 'stayUntil', { city, before: reader.nameDate(before.to), after: reader.nameDate(after.to) }),
    stay,
  );
}

function reroutedText(t: TFunction, { before, after }: Sides<Job>, words: Record<string, string>): string {
  if (before.depAirport !== after.depAirport) {
    return say(t, 'rerouted', { ...words, before: routeLabel(before), after: routeLabel(after) });
  }
  const airports = { before: before.arrAirport, after: after.arrAirport };
  return say(t, goesElsewhere(after) ? 'diverted' : 'turnedBack', { ...words, ...airports });
}

function jobText(t: TFunction, impact: Extract<Impact, Sides<Job>>, reader: Reader): string {
  const { kind, before, after } = impact;
  const start = readClock(jobStart(after), reader.mode);
  const style = { ...reader, date: start.date };
  const hasOneClock = reader.mode !== 'LCL' || !goesElsewhere(after);
  const words = {
    name: jobName(after),
    day: reader.nameDate(style.date),
    times: `${hasOneClock ? start.time : timePhrase(t, jobStart(after), style)} – ${timePhrase(t, jobEnd(after), style)}`,
  };
  if (kind === 'rerouted') return reroutedText(t, impact, words);
  if (kind === 'deadhead') return say(t, after.deadhead ? 'deadhead' : 'operated', words);
  if (kind === 'venue') return say(t, after.place ? 'venue' : 'noVenue', { ...words, place: after.place ?? '' });
  return say(t, kind, { ...words, before: jobName(before) });
}

const workName = (t: TFunction, job: Job) =>
  job.deadhead ? t('impact.asDeadhead', { name: jobName(job) }) : jobName(job);

function jobListText(t: TFunction, { kind, jobs, dates }: Extract<Impact, { jobs: Job[] }>, reader: Reader): string {
  const { mode, context, nameDate } = reader;
  const days = listOf(t, [...new Set(jobs.map((job) => readClock(jobStart(job), mode).date))].map(nameDate));
  const isWayHome = (job: Job) => job.deadhead && inSameCity(job.arrAirport, context.baseOn(dates[0] ?? ''), context);
  const losesWayHome = kind === 'jobsRemoved' && jobs.every(isWayHome);
  const named = jobs.map((job) =>
    t(travels(job) ? 'impact.leg' : 'impact.groundJob', {
      name: losesWayHome ? jobName(job) : workName(t, job),
      route: routeLabel(job),
    }),
  );
  return say(t, losesWayHome ? 'deadheadHomeRemoved' : kind, { days, jobs: listOf(t, named) });
}

function hoursText(t: TFunction, impact: Extract<Impact, { kind: 'hours' }>): string {
  const { limit, range, level, isWhole, fromMs } = impact;
  const period = t(`impact.period.${limit.days === 1 ? 'day' : limit.months === 1 ? 'month' : 'window'}`, {
    window: windowLabel(t, limit),
    end: windowEnd(t, limit, range, jstDate(fromMs)),
  });
  const text = say(t, level === 'over' ? 'hoursOver' : 'hoursNear', {
    measure: t(`hours.measure.${limit.measure}`),
    period,
    before: hoursAndMinutes(impact.before),
    after: hoursAndMinutes(impact.after),
    maximum: hoursAndMinutes(limit.maxMin),
  });
  return isWhole ? text : text + t('impact.hoursPartial');
}

function impactText(t: TFunction, impact: Impact, reader: Reader): string {
  const { nameDate, context } = reader;
  const days = listOf(t, impact.dates.map(nameDate));
  switch (impact.kind) {
    case 'shift':
      return shiftText(t, impact, reader);
    case 'callOut':
      return callOutText(t, impact, reader);
    case 'dutyAdded':
      return dutyAddedText(t, impact, reader);
    case 'newCall':
    case 'pickupRemoved':
    case 'reportRemoved': {
      const { day, style } = dutyWords(t, impact, reader);
      return say(t, impact.kind, { day, step: callsPhrase(t, [impact.step], style) });
    }
    case 'intoDayOff': {
      const [date = ''] = impact.dates;
      const key = impact.step === impact.duty.end ? 'intoDayOff' : 'beginsOnDayOff';
      return say(t, key, { day: nameDate(date), step: callsPhrase(t, [impact.step], { ...reader, date }) });
    }
    case 'startPlace':
    case 'endPlace': {
      const { kind, before, step } = impact;
      const after = inSameCity(before, impact.after, context)
        ? impact.after
        : airportWithCity(t, impact.after, context);
      const { day, style } = dutyWords(t, impact, reader);
      const time = timePhrase(t, step, style);
      return say(t, step.kind === 'report' && kind === 'startPlace' ? 'reportPlace' : kind, {
        day,
        before,
        after,
        time,
      });
    }
    case 'dutyRemoved':
    case 'dutyMerged': {
      const { day, style } = dutyWords(t, impact, reader);
      const jobs =
        listOf(
          t,
          impact.duty.day.jobs.map((job) => workName(t, job)),
        ) || impact.duty.day.dutyCode;
      return say(t, impact.kind, { day, jobs, time: timePhrase(t, impact.duty.start, style) });
    }
    case 'stayAltered':
      return alteredStayText(t, impact, reader);
    case 'stayAdded':
    case 'stayRemoved': {
      const words = { city: cityName(t, impact.stay.airport, context), span: staySpan(t, impact.stay, reader) };
      if (impact.kind === 'stayRemoved' || !impact.former) return say(t, impact.kind, words);
      return say(t, 'stayMoved', { ...words, before: cityName(t, impact.former.airport, context) });
    }
    case 'jobsRemoved':
    case 'jobsAdded':
      return jobListText(t, impact, reader);
    case 'rerouted':
    case 'deadhead':
    case 'replaced':
    case 'retimed':
    case 'venue':
    case 'clock':
      return jobText(t, impact, reader);
    case 'hotel':
      return say(t, 'hotel', { days, hotel: joinFacts(Object.values(impact.day.stay ?? {})) });
    case 'hotelRemoved':
      return say(t, 'hotelRemoved', { days, hotel: impact.day.stay?.hotel ?? '' });
    case 'note':
    case 'noteRemoved':
      return say(t, impact.kind, { days, note: impact.day.note ?? '' });
    case 'code':
      return say(t, 'code', { days, before: impact.before, after: impact.after });
    case 'rest': {
      const { before, after } = impact;
      const key = after < 0 ? 'overlap' : before === undefined || impact.needsOthers ? 'rest' : 'shorterRest';
      const lengths = { before: waitLabel(t, before ?? 0), after: durationLabel(t, Math.abs(after)) };
      return say(t, key, { day: dutyWords(t, impact, reader).day, ...lengths });
    }
    case 'hours':
      return hoursText(t, impact);
    case 'flightTime':
      return say(t, 'flightTime', { before: hoursAndMinutes(impact.before), after: hoursAndMinutes(impact.after) });
    case 'nightsAway':
      return say(t, impact.more > 0 ? 'moreNightsAway' : 'fewerNightsAway', { value: Math.abs(impact.more) });
    default:
      return say(t, impact.kind, { days });
  }
}

/** With no line, says that only details differ. */
export function sentenceFor(t: TFunction, line: SummaryLine | undefined, reader: Reader): Sentence {
  if (!line) return [t('impact.none')];
  const text = Array.isArray(line)
    ? smallShiftsText(t, line, reader)
    : impactText(t, line, reader) + (line.needsOthers ? t(line.hasOneOther ? 'impact.ifBoth' : 'impact.ifAll') : '');
  return text.split('*').map((part) => part.replaceAll('\0', '*'));
}

export const plainSentence = (t: TFunction, line: SummaryLine | undefined, reader: Reader) =>
  sentenceFor(t, line, reader).join('');
