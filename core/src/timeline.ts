import type { DutyDay } from './contract';
import { datesIn, daysBetween, jstDate } from './dates';
import { dutiesIn, isFreeDay, restBetween, type Duty, type RosterContext } from './duty';

/** What a date means, given the days around it. */
export interface DateFacts {
  /** `day` is null while the trip's start is unknown, and `length` while either end is. */
  trip?: { day: number | null; length: number | null; isFirst: boolean; isLast: boolean };
  /** The airport of a layover, on a date inside a trip that has no duty of its own. */
  stayAt?: string;
  /** An earlier date's duty whose last job ends on this one. */
  carriedOver?: DutyDay;
  /** `exact` is false when a release or report is missing, so that the gap runs between jobs. */
  restBefore?: { minutes: number; exact: boolean };
  nightAway?: boolean;
}

/** Crew based at one of a city's airports go home from the others too. */
const SHARED_CITIES = [
  ['HND', 'NRT'],
  ['ITM', 'KIX', 'UKB'],
];

/** Without a trip id, a longer wait at an outstation is more likely a hole in the data than a layover. */
const LONGEST_INFERRED_STAY_DAYS = 7;

const isHome = (airport: string | null, { baseAirport }: RosterContext) =>
  airport === null ||
  airport === baseAirport ||
  SHARED_CITIES.some((city) => city.includes(airport) && city.includes(baseAirport));

function lastDateOf({ day }: Duty): string {
  const lastJob = day.jobs.at(-1);
  return lastJob ? jstDate(lastJob.endUtc) : day.date;
}

function continuesTrip(earlier: Duty, later: Duty, days: Map<string, DutyDay>, context: RosterContext): boolean {
  if (earlier.day.tripId !== later.day.tripId) return false;
  const gapDays = daysBetween(lastDateOf(earlier), later.day.date);
  const away = !isHome(earlier.end.airport, context);
  // Offices reuse trip numbers, so a break at home ends the trip whatever its id.
  if (later.day.tripId !== null) return away || gapDays <= 1;
  return (
    away &&
    earlier.end.airport === later.start.airport &&
    gapDays <= LONGEST_INFERRED_STAY_DAYS &&
    !datesIn({ from: earlier.day.date, to: later.day.date }).some((date) => isFreeDay(days.get(date), context))
  );
}

/** Takes an unbroken run of the roster, in date order. */
export function buildTimeline(days: DutyDay[], context: RosterContext): Map<string, DateFacts> {
  const timeline = new Map<string, DateFacts>();
  const note = (date: string, facts: DateFacts) => timeline.set(date, { ...timeline.get(date), ...facts });
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const duties = dutiesIn(days, context);
  const dutiesByDate = new Map(duties.map((duty) => [duty.day.date, duty]));

  function noteTrip(first: Duty, last: Duty) {
    const [from, to] = [first.day.date, lastDateOf(last)];
    if (to <= from || (first === last && first.day.tripId === null)) return;
    const startKnown = first !== duties[0] || isHome(first.start.airport, context);
    const endKnown = last !== duties.at(-1) || isHome(last.end.airport, context);
    const dates = datesIn({ from, to });
    let latest = first;
    dates.forEach((date, index) => {
      latest = dutiesByDate.get(date) ?? latest;
      const isLast = date === to;
      const endsAway = !isHome(latest.end.airport, context);
      const stillFlying = lastDateOf(latest) > date;
      // On a trip's last date, the next trip may already have begun.
      if (isLast && latest.day.date === date && latest !== last) return;
      note(date, {
        trip: {
          day: startKnown ? index + 1 : null,
          length: startKnown && endKnown ? dates.length : null,
          isFirst: index === 0,
          isLast,
        },
        nightAway: !isLast && (endsAway || stillFlying),
        stayAt: latest.day.date !== date && endsAway && !stillFlying ? (latest.end.airport ?? undefined) : undefined,
      });
    });
  }

  let tripStart: Duty | undefined;
  duties.forEach((duty, index) => {
    const next = duties[index + 1];
    if (lastDateOf(duty) > duty.day.date) note(lastDateOf(duty), { carriedOver: duty.day });
    if (next) {
      const exact = duty.day.releaseUtc !== null && next.day.reportUtc !== null;
      note(next.day.date, { restBefore: { minutes: restBetween(duty, next), exact } });
    }
    tripStart ??= duty;
    if (next && continuesTrip(duty, next, daysByDate, context)) return;
    noteTrip(tripStart, duty);
    tripStart = undefined;
  });
  return timeline;
}
