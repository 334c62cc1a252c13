import { dutyGroup, type RosterContext } from './context';
import type { DateRange, DutyDay } from './contract';
import { datesIn, inRange } from './dates';
import { daysByDate } from './days';
import { freeDayAmong } from './duty';
import { entriesOf, minutesIn } from './hours/statement';
import { goesElsewhere } from './jobs';
import { isNightAway, whereaboutsOf } from './whereabouts';

export interface Totals {
  flightMin: number;
  dutyMin: number;
  landings: number;
  daysOff: number;
  nightsAway: number;
}

/** A duty counts wholly on its date. `days` should reach past the range, so that trips across its ends are seen. */
export function totalsFor(
  range: DateRange,
  days: DutyDay[],
  context: RosterContext,
  whereabouts = whereaboutsOf(days, context),
): Totals {
  const inside = days.filter((day) => inRange(day.date, range));
  const duties = whereabouts.duties.filter(({ day }) => inRange(day.date, range));
  const entries = duties.flatMap((duty) => entriesOf(duty, context));
  const legs = entries.filter(({ category, basis }) => category === 'FLIGHT' && basis !== 'cancelled');
  const freeDays = [...daysByDate(inside).values()].flatMap((daysOfDate) => freeDayAmong(daysOfDate, context) ?? []);
  return {
    flightMin: minutesIn(entries, 'FLIGHT'),
    dutyMin: minutesIn(entries, 'DUTY'),
    landings: legs.filter(({ job }) => job && goesElsewhere(job)).length,
    daysOff: freeDays.filter((day) => dutyGroup(day, context) === 'OFF').length,
    nightsAway: datesIn(range).filter((date) => isNightAway(whereabouts, date)).length,
  };
}
