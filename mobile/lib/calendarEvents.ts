// The roster as events, for both the phone's calendar and the .ics file.
import {
  asDuty,
  datesIn,
  daysByDate,
  dutiesIn,
  groupBy,
  hasFreeCode,
  jobEnd,
  jstDate,
  monthOf,
  monthRange,
  monthsIn,
  stepsOf,
  turnUpStepsOf,
  whereaboutsOf,
  type DateRange,
  type DutyDay,
  type Lodging,
  type RosterContext,
  type Stay,
  type Step,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { weakMapMemoize } from 'reselect';
import { joinFacts, momentLabel, routeLabel } from './format';
import { stayLabel } from './placeText';
import { daysOfMonth, type Roster } from './roster';
import { selectContext, selectDays, selectPendingOn } from './rosterViews';
import { callsPhrase, jobName, stepLabel } from './stepText';

interface EventContent {
  title: string;
  notes: string;
  location: string;
  isFree: boolean;
  /** With none, the event takes all of its date. */
  times?: { startMs: number; endMs: number };
}

export interface RosterEvent extends EventContent {
  /**
   * The date, then the duty's turn on it from the second on, then `.stay` for the stay that follows. So an event keeps
   * its key whatever it becomes. Calendars hold these, so their form must never change.
   */
  key: string;
}

export const dateOfEvent = (key: string) => key.slice(0, 'YYYY-MM-DD'.length);

const dayKey = (date: string, turn: number) => (turn ? `${date}.${turn + 1}` : date);

const STAY_SUFFIX = '.stay';

export const isStayKey = (key: string) => key.endsWith(STAY_SUFFIX);

/** Leaves out a stay that begins after the published dates have ended. */
const staysByArrival = (days: DutyDay[], context: RosterContext) =>
  new Map(
    whereaboutsOf(days, context)
      .stays.filter(({ arrival, untilMs }) => untilMs > arrival.end.epochMs)
      .map((stay) => [stay.arrival.day, stay]),
  );

export function eventKeysOf(days: DutyDay[], context: RosterContext): string[] {
  const stayAfter = staysByArrival(days, context);
  return [...daysByDate(days)].flatMap(([date, duties]) =>
    duties.flatMap((day, turn) => [
      dayKey(date, turn),
      ...(stayAfter.has(day) ? [dayKey(date, turn) + STAY_SUFFIX] : []),
    ]),
  );
}

const itinerary = ({ jobs }: DutyDay) =>
  jobs
    .flatMap((job) => [job.depAirport, job.arrAirport])
    .filter((airport, index, all) => airport !== all[index - 1])
    .join('–');

function stepLine(t: TFunction, step: Step): string {
  const { job } = step;
  const time = momentLabel(t, step, 'LCL');
  if (!job) return stepLabel(t, step, time);
  const times = `${time} – ${momentLabel(t, jobEnd(job), 'LCL')}`;
  return joinFacts([jobName(job), routeLabel(job), job.place, job.deadhead && t('duty.deadhead'), times]);
}

const hotelLine = (t: TFunction, lodging: Lodging) => t('duty.hotel', { hotel: joinFacts(Object.values(lodging)) });

const dayContent = weakMapMemoize((t: TFunction, day: DutyDay, context: RosterContext): EventContent => {
  const duty = asDuty(day, context);
  const steps = stepsOf(day).filter(({ kind }) => kind !== 'jobEnd');
  const lines = [
    ...steps.map((step) => stepLine(t, step)),
    day.passportRequired && t('duty.passport'),
    day.stay && hotelLine(t, day.stay),
    day.note,
  ];
  return {
    title: joinFacts([day.dutyCode, itinerary(day)], ' '),
    notes: joinFacts(lines, '\n'),
    location: duty ? joinFacts([duty.start.airport, day.jobs[0]?.place], ', ') : '',
    isFree: !duty && hasFreeCode(day, context),
    times: duty && { startMs: duty.start.epochMs, endMs: duty.end.epochMs },
  };
});

function stayContent(t: TFunction, stay: Stay, context: RosterContext): EventContent {
  const { arrival, onward, freeUntil, untilMs } = stay;
  const lodging = arrival.day.stay;
  const lines = [lodging && hotelLine(t, lodging), freeUntil && stepLine(t, freeUntil), !onward && t('stay.openEnded')];
  return {
    title: stayLabel(t, stay, context),
    notes: joinFacts(lines, '\n'),
    location: lodging ? joinFacts([lodging.hotel, lodging.address], ', ') : stay.airport,
    isFree: false,
    times: { startMs: arrival.end.epochMs, endMs: untilMs },
  };
}

const NOTHING_APPROVED: EventContent = { title: '', notes: '', location: '', isFree: false };

/** An event shows what is approved. The mark comes first, since a calendar's cell cuts a title short. */
function markIfPending(t: TFunction, roster: Roster, dates: string[], content: EventContent): EventContent {
  const proposals = dates.flatMap((date) => {
    const change = selectPendingOn(roster, date);
    return change ? [change.after.filter((day) => day.date === date)] : [];
  });
  if (proposals.length === 0) return content;
  const context = selectContext(roster);
  const asked = dutiesIn(proposals.flat(), context).map((duty) =>
    t('reminders.staffAsk', { calls: callsPhrase(t, turnUpStepsOf(duty, context), { mode: 'LCL' }) }),
  );
  return {
    ...content,
    title: joinFacts([t('pending.marker'), content.title]),
    notes: joinFacts([...asked, content.notes], '\n'),
  };
}

/**
 * The events of these months. `isKnown` is false for one that a month which is not loaded leaves in doubt. Such an event
 * is not among `events`, but must not be taken for gone.
 */
export function rosterEvents(t: TFunction, roster: Roster, months: DateRange) {
  const context = selectContext(roster);
  const isLoaded = (month: string) => daysOfMonth(roster, month) !== undefined;
  const monthsOnward = Object.keys(roster.months).filter((month) => month >= months.from);
  // Whereabouts can be read only from an unbroken run of months.
  const gapsBefore = (month: string) => monthsIn({ ...months, to: month }).filter((one) => !isLoaded(one)).length;
  const runs = [...groupBy(monthsOnward.sort(), gapsBefore).values()].map((run) => selectDays(roster, run));
  const daysOn = daysByDate(runs.flat());
  const stayAfter = new Map(runs.flatMap((days) => [...staysByArrival(days, context)]));
  const events: RosterEvent[] = [];
  const staysInDoubt = new Set<string>();
  const add = (key: string, dates: string[], content: EventContent) =>
    events.push({ key, ...markIfPending(t, roster, dates, content) });

  function addStay(key: string, stay: Stay) {
    const { arrival, onward, untilMs } = stay;
    const range = { from: arrival.day.date, to: onward?.day.date ?? jstDate(untilMs - 1) };
    if (!monthsIn(range).every(isLoaded)) staysInDoubt.add(key);
    else add(key, datesIn(range), stayContent(t, stay, context));
  }

  for (const date of monthsIn(months)
    .filter(isLoaded)
    .flatMap((month) => datesIn(monthRange(month)))) {
    if (!daysOn.has(date) && selectPendingOn(roster, date)) add(date, [date], NOTHING_APPROVED);
    for (const [turn, day] of (daysOn.get(date) ?? []).entries()) {
      add(dayKey(date, turn), [date], dayContent(t, day, context));
      const stay = stayAfter.get(day);
      if (stay) addStay(dayKey(date, turn) + STAY_SUFFIX, stay);
    }
  }
  return { events, isKnown: (key: string) => isLoaded(monthOf(key)) && !staysInDoubt.has(key) };
}
