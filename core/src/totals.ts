import { dutyGroup, isOperatedLeg, type RosterContext } from './context';
import type { DateRange, DutyDay } from './contract';
import { datesIn, inRange, minutesBetween } from './dates';
import { daysByDate } from './days';
import { freeDayAmong } from './duty';
import { goesElsewhere } from './jobs';
import { sum } from './lists';
import { isNightAway, whereaboutsOf } from './whereabouts';

export interface Totals {
  flightMin: number;
  dutyMin: number;
  landings: number;
  daysOff: number;
  nightsAway: number;
}

const operatedLegs = (days: DutyDay[], context: RosterContext) =>
  days.flatMap((day) => day.jobs).filter((job) => isOperatedLeg(job, context));

export const flightMinutes = (days: DutyDay[], context: RosterContext) =>
  sum(operatedLegs(days, context).map((leg) => minutesBetween(leg.startUtc, leg.endUtc)));

/** A duty counts wholly on its date. `days` should reach past the range, so that trips across its ends are seen. */
export function totalsFor(
  range: DateRange,
  days: DutyDay[],
  context: RosterContext,
  whereabouts = whereaboutsOf(days, context),
): Totals {
  const inside = days.filter((day) => inRange(day.date, range));
  const duties = whereabouts.duties.filter(({ day }) => inRange(day.date, range));
  const freeDays = [...daysByDate(inside).values()].flatMap((daysOfDate) => freeDayAmong(daysOfDate, context) ?? []);
  return {
    flightMin: flightMinutes(inside, context),
    dutyMin: sum(duties.map(({ start, end }) => minutesBetween(start.utc, end.utc))),
    landings: operatedLegs(inside, context).filter(goesElsewhere).length,
    daysOff: freeDays.filter((day) => dutyGroup(day, context) === 'OFF').length,
    nightsAway: datesIn(range).filter((date) => isNightAway(whereabouts, date)).length,
  };
}
