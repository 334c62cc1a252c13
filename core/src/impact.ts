import type { DayComparison } from './comparison';
import type { DutyDay, ScheduleChange } from './contract';
import { addDays, minutesBetween } from './dates';
import {
  asDuty,
  changeCovers,
  dutiesIn,
  isFreeDay,
  restBetween,
  withChanges,
  type Duty,
  type RosterContext,
} from './duty';
import { totalsFor } from './totals';

/** `byJob` means that a report or release was not given, so the first or last job's time was compared. */
export type Impact =
  | {
      kind: 'reportEarlier' | 'reportLater' | 'releaseLater' | 'releaseEarlier';
      date: string;
      minutes: number;
      byJob: boolean;
    }
  | { kind: 'reportPlace'; date: string; before: string; after: string }
  | { kind: 'dayOffLost' | 'dutyAdded' | 'dayOffGained' | 'dutyRemoved' | 'passportNeeded'; date: string }
  | { kind: 'restBefore' | 'restAfter'; date: string; before: number; after: number }
  | { kind: 'moreNightsAway' | 'fewerNightsAway'; count: number }
  | { kind: 'flightTime'; before: number; after: number };

const MOST_IMPORTANT_FIRST: Impact['kind'][] = [
  'reportEarlier',
  'reportLater',
  'reportPlace',
  'dayOffLost',
  'dutyAdded',
  'dayOffGained',
  'dutyRemoved',
  'releaseLater',
  'moreNightsAway',
  'fewerNightsAway',
  'passportNeeded',
  'restBefore',
  'restAfter',
  'flightTime',
  'releaseEarlier',
];

/** How far outside a change its trips and rests are followed. */
export const NEIGHBOUR_DAYS = 21;

type Change = Pick<ScheduleChange, 'fromDate' | 'toDate' | 'before' | 'after'>;

/** Maps each new duty's date to the old duty that it carries on: a duty that slips past midnight is late, not removed. */
function formerDuties(comparison: DayComparison[], context: RosterContext): Map<string, Duty> {
  const former = new Map<string, Duty>();
  const unmatched = new Set(comparison);
  const newDutyDates = new Set(comparison.filter(({ after }) => asDuty(after, context)).map(({ date }) => date));
  const successors: ((day: DayComparison) => string | undefined)[] = [
    ({ rows, date }) => (rows.some(({ kind }) => kind === 'same' || kind === 'changed') ? date : undefined),
    ({ rows, date }) => rows.find((row) => row.kind === 'moved' && row.before?.date === date)?.after?.date,
    ({ date }) => date,
  ];
  for (const successorOf of successors) {
    for (const day of unmatched) {
      const [duty, date] = [asDuty(day.before, context), successorOf(day)];
      if (!duty || !date || !newDutyDates.delete(date)) continue;
      former.set(date, duty);
      unmatched.delete(day);
    }
  }
  return former;
}

function timeImpacts(before: DutyDay, after: DutyDay): Impact[] {
  const edges = [
    ['report', (day: DutyDay) => day.reportUtc, (day: DutyDay) => day.jobs[0]?.startUtc],
    ['release', (day: DutyDay) => day.releaseUtc, (day: DutyDay) => day.jobs.at(-1)?.endUtc],
  ] as const;
  return edges.flatMap(([edge, given, ofJob]) => {
    const byJob = !given(before) || !given(after);
    const [from, to] = [before, after].map(byJob ? ofJob : given);
    const minutes = from && to ? minutesBetween(from, to) : 0;
    const kind = `${edge}${minutes < 0 ? 'Earlier' : 'Later'}` as const;
    return minutes ? [{ kind, date: after.date, minutes: Math.abs(minutes), byJob }] : [];
  });
}

function dayImpacts(comparison: DayComparison[], former: Map<string, Duty>, context: RosterContext): Impact[] {
  const carriedOn = new Set([...former.values()].map(({ day }) => day.date));
  return comparison.flatMap(({ date, before, after }) => {
    const impacts: Impact[] = [];
    const [oldDuty, newDuty] = [former.get(date), asDuty(after, context)];
    const [wasFree, isFree] = [isFreeDay(before, context), isFreeDay(after, context)];
    if (wasFree !== isFree) impacts.push({ kind: wasFree ? 'dayOffLost' : 'dayOffGained', date });
    if (newDuty && !oldDuty && !wasFree) impacts.push({ kind: 'dutyAdded', date });
    if (asDuty(before, context) && !carriedOn.has(date)) impacts.push({ kind: 'dutyRemoved', date });
    if (after?.passportRequired && !(oldDuty?.day ?? before)?.passportRequired) {
      impacts.push({ kind: 'passportNeeded', date });
    }
    if (oldDuty && newDuty) {
      impacts.push(...timeImpacts(oldDuty.day, newDuty.day));
      const [from, to] = [oldDuty.start.airport ?? context.baseAirport, newDuty.start.airport ?? context.baseAirport];
      if (from !== to) impacts.push({ kind: 'reportPlace', date, before: from, after: to });
    }
    return impacts;
  });
}

function restImpacts(change: Change, olds: Duty[], news: Duty[], former: Map<string, Duty>): Impact[] {
  const oldIndexes = new Map(olds.map(({ day }, index) => [day.date, index]));
  const oldIndexOf = ({ day }: Duty) =>
    oldIndexes.get(changeCovers(change, day.date) ? (former.get(day.date)?.day.date ?? '') : day.date) ?? NaN;
  const oldRestAfter = (index: number) => {
    const [earlier, later] = [olds[index], olds[index + 1]];
    return earlier && later ? restBetween(earlier, later) : undefined;
  };
  return news.flatMap((later, index): Impact[] => {
    const earlier = news[index - 1];
    if (!earlier) return [];
    const after = restBetween(earlier, later);
    const before = oldRestAfter(oldIndexOf(later) - 1) ?? oldRestAfter(oldIndexOf(earlier));
    if (before === undefined || after >= before) return [];
    return changeCovers(change, later.day.date)
      ? [{ kind: 'restBefore', date: later.day.date, before, after }]
      : [{ kind: 'restAfter', date: earlier.day.date, before, after }];
  });
}

/** Facts about what a change means for the person, with no verdict on legality. `roster` supplies the days around it. */
export function impactOf(
  change: Change,
  comparison: DayComparison[],
  roster: DutyDay[],
  context: RosterContext,
): Impact[] {
  const oldDays = withChanges(roster, [{ ...change, after: change.before }]);
  const newDays = withChanges(roster, [change]);
  const former = formerDuties(comparison, context);
  const impacts = [
    ...dayImpacts(comparison, former, context),
    ...restImpacts(change, dutiesIn(oldDays, context), dutiesIn(newDays, context), former),
  ];

  const range = { from: change.fromDate, to: change.toDate };
  const around = { from: addDays(range.from, -NEIGHBOUR_DAYS), to: addDays(range.to, NEIGHBOUR_DAYS) };
  const [before, after] = [totalsFor(range, oldDays, context).flightMin, totalsFor(range, newDays, context).flightMin];
  if (before !== after) impacts.push({ kind: 'flightTime', before, after });
  const nights = totalsFor(around, newDays, context).nightsAway - totalsFor(around, oldDays, context).nightsAway;
  if (nights) impacts.push({ kind: nights > 0 ? 'moreNightsAway' : 'fewerNightsAway', count: Math.abs(nights) });
  return impacts.sort((a, b) => MOST_IMPORTANT_FIRST.indexOf(a.kind) - MOST_IMPORTANT_FIRST.indexOf(b.kind));
}
