// Where the roster puts the person. Stays, trips and nights away all come from here.
import { inSameCity, type RosterContext } from './context';
import type { DutyDay } from './contract';
import { DAY_MS, HOUR_MS, dateAt, daysBetween, inRange, jstMidnight } from './dates';
import { closingJob, dutiesIn, type Duty, type Step } from './duty';
import { goesElsewhere } from './jobs';

/** Time between duties, away from the base's city. */
export interface Stay {
  airport: string;
  /** The duty that brings the person there. Its day holds the hotel. */
  arrival: Duty;
  /** The next duty there. Absent when the published range ends first. */
  onward?: Duty;
  /** When the person must next be ready, even for a duty that has no place. */
  freeUntil?: Step;
  /** When the onward duty starts, or the published range ends. */
  untilMs: number;
}

export interface Position {
  /** Absent while under way, and where the roster does not say. */
  airport?: string;
  /** Between leaving the base's city and arriving back. */
  isAway: boolean;
  stay?: Stay;
}

export interface Whereabouts {
  at(epochMs: number): Position;
  /** In order of start. */
  duties: Duty[];
  stays: Stay[];
  /** Where a duty leaves the person, even if the next follows at once. */
  after(duty: Duty): Position;
  beginsAway(duty: Duty): boolean;
  endsAway(duty: Duty): boolean;
}

const UNKNOWN: Position = { isAway: false };

const isHome = (airport: string, date: string, context: RosterContext) =>
  inSameCity(airport, context.baseOn(date), context);

function positionOnDuty({ day }: Duty, epochMs: number, context: RosterContext): Position {
  const isAway = (airport: string) => !isHome(airport, day.date, context);
  const begun = day.jobs.filter((job) => Date.parse(job.startUtc) <= epochMs);
  const leg = begun.findLast((job) => goesElsewhere(job) && epochMs < Date.parse(job.endUtc));
  if (leg) return { isAway: isAway(leg.depAirport) || isAway(leg.arrAirport) };
  const airport = closingJob(begun)?.arrAirport ?? day.jobs[0]?.depAirport;
  return airport ? { airport, isAway: isAway(airport) } : UNKNOWN;
}

/** From a duty's end until `untilMs`, after which the roster says nothing. `following` is the next duty that has a place. */
function restAfter(arrival: Duty, following: Duty | undefined, next: Duty | undefined, context: RosterContext) {
  const { date, jobs } = arrival.day;
  const lastPublished = context.published.find((range) => inRange(date, range))?.to ?? date;
  const onward = following && following.day.date <= lastPublished ? following : undefined;
  const freeUntil = next && next.day.date <= lastPublished ? next.ready : undefined;
  const untilMs = onward?.start.epochMs ?? jstMidnight(lastPublished) + DAY_MS;
  const airport = closingJob(jobs)?.arrAirport ?? '';
  const nextAirport = onward?.day.jobs[0]?.depAirport ?? airport;
  // Across a transfer, the old base and the new one are both home.
  const endDates = [date, onward?.day.date ?? lastPublished];
  const isAway = (place: string) => !endDates.some((when) => isHome(place, when, context));

  const position: Position = !inSameCity(airport, nextAirport, context)
    ? { isAway: isAway(airport) && isAway(nextAirport) }
    : isAway(airport)
      ? { airport, isAway: true, stay: { airport, arrival, onward, freeUntil, untilMs } }
      : { airport, isAway: false };
  return { untilMs, position };
}

/** Takes an unbroken run of the roster. A duty with no jobs has no place, and leaves the person where they were. */
export function whereaboutsOf(days: DutyDay[], context: RosterContext): Whereabouts {
  const duties = dutiesIn(days, context);
  const stretches = duties
    .map((duty, index) => ({ duty, next: duties[index + 1] }))
    .filter(({ duty }) => duty.day.jobs.length > 0)
    .map(({ duty, next }, index, placed) => ({ duty, ...restAfter(duty, placed[index + 1]?.duty, next, context) }));
  const positionsAfter = new Map(stretches.map(({ duty, position }) => [duty, position]));

  function at(epochMs: number): Position {
    let begun = 0;
    for (let beyond = stretches.length; begun < beyond;) {
      const middle = (begun + beyond) >>> 1;
      if ((stretches[middle]?.duty.start.epochMs ?? Infinity) <= epochMs) begun = middle + 1;
      else beyond = middle;
    }
    const latest = stretches[begun - 1];
    if (!latest) return UNKNOWN;
    if (epochMs < latest.duty.end.epochMs) return positionOnDuty(latest.duty, epochMs, context);
    return epochMs < latest.untilMs ? latest.position : UNKNOWN;
  }

  return {
    at,
    duties,
    stays: stretches
      .flatMap(({ position }) => position.stay ?? [])
      .filter(({ arrival, onward, untilMs }) => !onward || untilMs > arrival.end.epochMs),
    after: (duty) => positionsAfter.get(duty) ?? at(duty.end.epochMs),
    beginsAway: ({ day: { jobs, date } }) => jobs[0] !== undefined && !isHome(jobs[0].depAirport, date, context),
    endsAway: ({ day, end }) => end.airport !== null && !isHome(end.airport, day.date, context),
  };
}

/** A night belongs to the date that its midnight ends. */
export const isNightAway = ({ at }: Whereabouts, date: string) => at(jstMidnight(date) + DAY_MS - 1).isAway;

/** Someone who gets in before this hour still has that night's sleep ahead of them. */
const NIGHT_ENDS_MS = 5 * HOUR_MS;

/** By the clock of the place: the evening of the first night, and the day on which the person must be ready again. */
export function localDatesOf({ arrival: { end }, onward }: Stay) {
  const from = dateAt(end.epochMs - NIGHT_ENDS_MS, end.offsetMin);
  const to = onward && dateAt(onward.ready.epochMs, onward.ready.offsetMin);
  return { from, to, nights: to === undefined ? undefined : Math.max(daysBetween(from, to), 0) };
}
