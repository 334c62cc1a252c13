import {
  compareChange,
  isAltered,
  onBothSides,
  whereaboutsAround,
  type Comparison,
  type DateComparison,
} from '../comparison';
import { isOperatedLeg, type RosterContext } from '../context';
import type { DutyDay } from '../contract';
import { addDays, datesIn, minutesBetween } from '../dates';
import { rangeOf, withChanges, type ChangeContent } from '../days';
import { sum } from '../lists';
import { overlaps } from '../ranges';
import { isNightAway } from '../whereabouts';
import { freeDayImpacts, shortenedDayOffImpacts, passportImpacts, wordingImpacts } from './days';
import { dutyImpacts } from './duties';
import { throughout, type Impact } from './impact';
import { jobImpacts } from './jobs';
import { restImpacts, stayImpacts } from './stays';

/** How far outside a change its trips and rests are followed. */
const NEIGHBOUR_DAYS = 21;

export const rangeAround = ({ fromDate, toDate }: Pick<ChangeContent, 'fromDate' | 'toDate'>) => ({
  from: addDays(fromDate, -NEIGHBOUR_DAYS),
  to: addDays(toDate, NEIGHBOUR_DAYS),
});

export interface Review {
  dates: DateComparison[];
  impacts: Impact[];
}

/** Actual times are news, and must not read as a difference. */
const plannedFlightMinutes = (days: DutyDay[], context: RosterContext) =>
  sum(
    days
      .flatMap(({ jobs }) => jobs)
      .map((job) => (isOperatedLeg(job, context) ? minutesBetween(job.startUtc, job.endUtc) : 0)),
  );

function totalImpacts({ change, whereabouts }: Comparison, context: RosterContext): Impact[] {
  const { from, to } = rangeOf(change);
  const timing = { ...throughout([from, to]), dates: [] };
  const around = datesIn(rangeAround(change));
  const flown = onBothSides((side) => plannedFlightMinutes(change[side], context));
  const nights = onBothSides((side) => around.filter((date) => isNightAway(whereabouts[side], date)).length);
  const impacts: Impact[] = [];
  if (nights.before !== nights.after)
    impacts.push({ kind: 'nightsAway', more: nights.after - nights.before, ...timing });
  if (flown.before !== flown.after) impacts.push({ kind: 'flightTime', ...flown, ...timing });
  return impacts;
}

/** Stays and rests as this change alone leaves them, and then whatever the other pending changes would add to that. */
function stayAndRestImpacts(
  comparison: Comparison,
  roster: DutyDay[],
  others: ChangeContent[],
  context: RosterContext,
) {
  const { change, duties } = comparison;
  const impactsIn = (whereabouts: Comparison['whereabouts']) => [
    ...stayImpacts(whereabouts, context),
    ...restImpacts(whereabouts, duties.pairs),
  ];
  const alone = impactsIn(comparison.whereabouts);
  const around = rangeAround(change);
  const neighbours = others.filter((other) => overlaps(rangeOf(other), around));
  if (neighbours.length === 0) return alone;

  const keyOf = ({ kind, fromMs, untilMs }: Impact) => [kind, fromMs, untilMs].join();
  const known = new Set(alone.map(keyOf));
  const together = impactsIn(whereaboutsAround(change, withChanges(roster, neighbours), context));
  return [
    ...alone,
    ...together
      .filter((impact) => !known.has(keyOf(impact)))
      .map((impact) => ({ ...impact, needsOthers: true, hasOneOther: others.length === 1 })),
  ];
}

/** A new stay says where its duty ends, and a call-out that the standby's code has gone. */
function withoutImpliedImpacts(impacts: Impact[]): Impact[] {
  const arrivals = new Set(
    impacts.flatMap((one) => (one.kind === 'stayAdded' && !one.needsOthers ? one.stay.arrival : [])),
  );
  const calledOut = new Set(impacts.flatMap((one) => (one.kind === 'callOut' ? one.dates : [])));
  return impacts.filter(
    (one) =>
      !(one.kind === 'endPlace' && arrivals.has(one.duty)) &&
      !(one.kind === 'code' && one.dates.some((date) => calledOut.has(date))),
  );
}

/**
 * A change side by side, and what it means for the person, with no verdict on legality. `roster` supplies the approved
 * days around it, and `others` the person's other pending changes.
 */
export function reviewChange(
  change: ChangeContent,
  roster: DutyDay[],
  others: ChangeContent[],
  context: RosterContext,
): Review {
  const comparison = compareChange(change, roster, context);
  const ofDuties = dutyImpacts(comparison, context);
  const own = [
    ...ofDuties,
    ...freeDayImpacts(comparison, ofDuties, context),
    ...jobImpacts(comparison, ofDuties),
    ...passportImpacts(comparison),
    ...wordingImpacts(comparison, context),
  ];
  const told = new Set(own.flatMap(({ dates }) => dates));
  const untold = comparison.dates
    .filter(({ date, duties }) => !told.has(date) && duties.some(isAltered))
    .map(({ date }) => date);
  const impacts: Impact[] = [
    ...own,
    ...(untold.length ? [{ kind: 'details' as const, ...throughout(untold) }] : []),
    ...shortenedDayOffImpacts(comparison, roster, context),
    ...stayAndRestImpacts(comparison, roster, others, context),
    ...totalImpacts(comparison, context),
  ];
  return { dates: comparison.dates, impacts: withoutImpliedImpacts(impacts) };
}
