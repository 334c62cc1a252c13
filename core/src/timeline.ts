import type { ZoneMode } from './clock';
import type { DateRange } from './contract';
import { DAY_MS, addDays, countDates, dateAt, datesIn, daysBetween, inRange, jstDate, jstMidnight } from './dates';
import { restBetween, type Duty, type Step } from './duty';
import { goesElsewhere } from './jobs';
import type { Stay, Whereabouts } from './whereabouts';

/** `day` is null while the trip's start is unknown, and `length` while either end is. */
export interface TripDay {
  day: number | null;
  length: number | null;
  isFirst: boolean;
  isLast: boolean;
}

/** What a duty means, given the days around it. */
export interface DutyFacts {
  trip?: TripDay;
  /** `exact` is false when a leg has no release after it or no report before it, so that the gap runs between jobs. */
  restAfter?: { minutes: number; exact: boolean };
  stayAfter?: Stay;
}

/** What a date means, given the days around it. */
export interface DateFacts {
  /** Where one trip ends and another begins on a date, the later one. */
  trip?: TripDay;
  /** A stay that follows an earlier date's duty. */
  stay?: Stay;
  /** An earlier date's duty that runs into this one. */
  carriedOver?: Duty;
  /** A later date's duty, whose pick-up or standby is on this one. */
  beginsEarly?: Duty;
  /** Another date's duty, for which the person must be ready on this one by the clock of its place. */
  beginsLocally?: Duty;
  /** The end of the duty that brings the person home on this date, after a night away or at work. */
  homecoming?: Step;
  /** By the id of each of the date's own duties. */
  duties?: Record<string, DutyFacts>;
}

export type Timeline = Map<string, DateFacts>;

/** A duty that ends at midnight has nothing on the date that then begins. */
export function lastDateOf({ day, end }: Duty): string {
  const date = jstDate(end.epochMs - 1);
  return date > day.date ? date : day.date;
}

/** Runs of duties between which the person stays away, or which the office joins through a night at base. */
function tripsOf({ duties, after, at }: Whereabouts): Duty[][] {
  function continues(earlier: Duty, { day, start }: Duty) {
    // Across unpublished dates, the person may have been home.
    if (after(earlier).isAway) return at(start.epochMs - 1).isAway;
    // Offices reuse trip numbers, so a break at home ends the trip whatever its id.
    return day.tripId !== null && day.tripId === earlier.day.tripId && daysBetween(lastDateOf(earlier), day.date) <= 1;
  }
  const trips: Duty[][] = [];
  for (const duty of duties) {
    const earlier = trips.at(-1)?.at(-1);
    if (earlier && continues(earlier, duty)) trips.at(-1)?.push(duty);
    else trips.push([duty]);
  }
  return trips;
}

/** Undefined for a single date's work, and for one duty that only runs past midnight. */
function numberTrip(trip: Duty[], { beginsAway, after }: Whereabouts) {
  const first = trip[0];
  const last = trip.at(-1);
  if (!first || !last) return undefined;
  const openStay = after(last).stay;
  const from = first.day.date;
  const to = jstDate(Math.max(last.end.epochMs, openStay?.untilMs ?? 0) - 1);
  if (to <= from || (first === last && first.day.tripId === null && !openStay)) return undefined;

  const startKnown = !beginsAway(first);
  const endKnown = !openStay;
  const dayOn = (date: string): TripDay => ({
    day: startKnown ? daysBetween(from, date) + 1 : null,
    length: startKnown && endKnown ? countDates({ from, to }) : null,
    isFirst: date === from,
    isLast: date === to && endKnown,
  });
  return { from, to, dayOn };
}

const isLegsOwnTime = ({ job }: Step) => job !== undefined && job.flightId !== null;

const bringsHome = (duty: Duty, { beginsAway, endsAway }: Whereabouts) =>
  !endsAway(duty) && duty.day.jobs.some(goesElsewhere) && (beginsAway(duty) || lastDateOf(duty) > duty.day.date);

/** The duty of another date that begins on this one, by the clock that is shown. Dates stay Japan's in UTC. */
export const beginningOn = (facts: DateFacts | undefined, mode: ZoneMode) =>
  mode === 'LCL' ? facts?.beginsLocally : facts?.beginsEarly;

/** Describes the dates of `range`. The whereabouts should reach past it, so that trips across its ends are seen. */
export function buildTimeline(whereabouts: Whereabouts, range: DateRange): Timeline {
  const timeline: Timeline = new Map();
  function noteDates(from: string, to: string, factsOn: (date: string) => DateFacts) {
    const inside = { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
    if (inside.to < inside.from) return;
    for (const date of datesIn(inside)) timeline.set(date, { ...timeline.get(date), ...factsOn(date) });
  }
  function noteDuty({ day: { id, date } }: Duty, facts: DutyFacts) {
    if (!inRange(date, range)) return;
    const noted = timeline.get(date);
    timeline.set(date, { ...noted, duties: { ...noted?.duties, [id]: { ...noted?.duties?.[id], ...facts } } });
  }

  let endingLast: Duty | undefined;
  for (const duty of whereabouts.duties) {
    const { day, ready, end } = duty;
    const midnight = jstMidnight(day.date);
    if (end.epochMs > midnight + DAY_MS)
      noteDates(addDays(day.date, 1), lastDateOf(duty), () => ({ carriedOver: duty }));
    if (ready.epochMs < midnight)
      noteDates(jstDate(ready.epochMs), addDays(day.date, -1), () => ({ beginsEarly: duty }));
    const readyOn = dateAt(ready.epochMs, ready.offsetMin);
    if (readyOn !== day.date && !timeline.get(readyOn)?.beginsLocally)
      noteDates(readyOn, readyOn, () => ({ beginsLocally: duty }));
    const endsOn = lastDateOf(duty);
    if (bringsHome(duty, whereabouts)) noteDates(endsOn, endsOn, () => ({ homecoming: end }));
    noteDuty(duty, {});
    // An overlap must not be hidden by the rest that follows it.
    if (endingLast && !timeline.get(endingLast.day.date)?.duties?.[endingLast.day.id]?.restAfter) {
      const exact = !isLegsOwnTime(endingLast.end) && !isLegsOwnTime(duty.start);
      noteDuty(endingLast, { restAfter: { minutes: restBetween(endingLast, duty), exact } });
    }
    if (!endingLast || duty.end.epochMs > endingLast.end.epochMs) endingLast = duty;
  }

  for (const stay of whereabouts.stays) {
    const { arrival, untilMs } = stay;
    const begins = jstDate(arrival.end.epochMs);
    noteDuty(arrival, { stayAfter: stay });
    noteDates(begins > arrival.day.date ? begins : addDays(arrival.day.date, 1), jstDate(untilMs - 1), () => ({
      stay,
    }));
  }

  for (const duties of tripsOf(whereabouts)) {
    const trip = numberTrip(duties, whereabouts);
    if (!trip) continue;
    noteDates(trip.from, trip.to, (date) => ({ trip: trip.dayOn(date) }));
    for (const duty of duties) noteDuty(duty, { trip: trip.dayOn(duty.day.date) });
  }
  return timeline;
}
