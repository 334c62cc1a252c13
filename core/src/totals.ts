import type { DateRange, DutyDay } from './contract';
import { inRange, minutesBetween } from './dates';
import { dutiesIn, dutyGroup, isOperatedLeg, type RosterContext } from './duty';
import { buildTimeline } from './timeline';

export interface Totals {
  flightMin: number;
  dutyMin: number;
  landings: number;
  daysOff: number;
  nightsAway: number;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** A duty counts wholly on its date. `days` should reach past the range, so that trips across its ends are seen. */
export function totalsFor(range: DateRange, days: DutyDay[], context: RosterContext): Totals {
  const inside = days.filter((day) => inRange(day.date, range));
  const legs = inside.flatMap((day) => day.jobs).filter((job) => isOperatedLeg(job, context));
  return {
    flightMin: sum(legs.map((leg) => minutesBetween(leg.startUtc, leg.endUtc))),
    dutyMin: sum(dutiesIn(inside, context).map(({ start, end }) => minutesBetween(start.utc, end.utc))),
    landings: legs.length,
    daysOff: inside.filter((day) => dutyGroup(day, context) === 'OFF').length,
    nightsAway: [...buildTimeline(days, context)].filter(([date, facts]) => facts.nightAway && inRange(date, range))
      .length,
  };
}
