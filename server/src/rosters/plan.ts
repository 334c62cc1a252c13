// Decides what a roster from the office does to a person's schedule. Pure: it reads and stores nothing.
import {
  SAME_FLIGHT_WITHIN_MS,
  changeCovers,
  datesIn,
  dayContent,
  inRange,
  jstDate,
  withChanges,
  type DateRange,
  type DutyDay,
  type Job,
  type ScheduleChange,
} from '@crewsched/core';
import { overlaps, spanOf } from './ranges';

/** A date with no duty is undefined. */
type Day = DutyDay | undefined;
type DaysByDate = Map<string, Day>;

export interface RosterState {
  /** At least the days from the first to the last date of the sent range and the pending changes. */
  approved: DutyDay[];
  pending: ScheduleChange[];
  published: DateRange[];
}

export type ChangeContent = Pick<ScheduleChange, 'fromDate' | 'toDate' | 'before' | 'after'>;

export interface RosterPlan {
  /** Dates never published before that go straight in, blank ones too. */
  firstPublished: DaysByDate;
  /** Dates that are over, to be put right in place. */
  corrected: DaysByDate;
  superseded: ScheduleChange[];
  change: ChangeContent | null;
  /** The change asks for nothing that the superseded ones did not. */
  onlyCarries: boolean;
}

export const rangeOf = ({ fromDate, toDate }: ChangeContent): DateRange => ({ from: fromDate, to: toDate });

const byDate = (days: DutyDay[]): DaysByDate => new Map(days.map((day) => [day.date, day]));
export const present = (days: Iterable<Day>) => [...days].filter((day) => day !== undefined);
const differs = (a: Day, b: Day) => a !== b && dayContent(a) !== dayContent(b);

/** The approved roster with every pending change applied, which is what the office last sent. */
export const lastSentDays = ({ approved, pending }: RosterState) => withChanges(approved, pending);

function isOver(date: string, versions: Day[], now: number): boolean {
  const times = present(versions).flatMap((day) => [day.reportUtc, day.releaseUtc, ...day.jobs.map((j) => j.endUtc)]);
  return date < jstDate(now) && times.every((time) => !time || Date.parse(time) <= now);
}

/** A delay past local midnight gives a flight a new id, so the id alone is not enough. */
const isSameFlight = (a: Job, b: Job) =>
  (a.flightId !== null && a.flightId === b.flightId) ||
  (a.flightNo !== null &&
    a.flightNo === b.flightNo &&
    a.depAirport === b.depAirport &&
    Math.abs(Date.parse(a.startUtc) - Date.parse(b.startUtc)) <= SAME_FLIGHT_WITHIN_MS);

const sharesWork = (a: DutyDay, b: DutyDay) =>
  (a.tripId !== null && a.tripId === b.tripId) ||
  a.jobs.some((job) => b.jobs.some((other) => isSameFlight(job, other)));

/** Every version of a person's days that a plan weighs. */
class Versions {
  readonly approved: DaysByDate;
  readonly lastSent: DaysByDate;
  readonly sent: DaysByDate;

  constructor(
    state: RosterState,
    readonly range: DateRange,
    days: DutyDay[],
  ) {
    this.approved = byDate(state.approved);
    this.lastSent = byDate(lastSentDays(state));
    this.sent = byDate(days);
  }

  /** What the office now wants on a date, numbered to follow the approved day. */
  wanted(date: string): Day {
    const approved = this.approved.get(date);
    const day = (inRange(date, this.range) ? this.sent : this.lastSent).get(date);
    return differs(day, approved) ? day && { ...day, version: (approved?.version ?? 0) + 1 } : approved;
  }

  allOn = (date: string) => present([this.approved.get(date), this.lastSent.get(date), this.sent.get(date)]);

  tripsOn = (dates: Iterable<string>) => new Set([...dates].flatMap(this.allOn).flatMap((day) => day.tripId ?? []));

  /** The dates on which a pending change really asks for something. */
  proposedBy = (change: ScheduleChange) =>
    datesIn(rangeOf(change)).filter((date) => differs(this.approved.get(date), this.lastSent.get(date)));
}

function sortSentDates(versions: Versions, published: DateRange[], now: number) {
  const firstPublished: DaysByDate = new Map();
  const corrected: DaysByDate = new Map();
  const altered = new Set<string>();
  for (const date of datesIn(versions.range)) {
    const [approved, sent] = [versions.approved.get(date), versions.sent.get(date)];
    if (!published.some((range) => inRange(date, range))) firstPublished.set(date, sent);
    else if (!differs(sent, versions.lastSent.get(date))) continue;
    else if (differs(sent, approved) && isOver(date, [approved, sent], now)) corrected.set(date, versions.wanted(date));
    else altered.add(date);
  }
  return { firstPublished, corrected, altered };
}

/**
 * New dates that take over a flight or a trip from a changed day. Published at once, they would put the flight on the
 * schedule twice, or half a trip. Each maps to the changed date that it depends on.
 */
function findTakeovers(versions: Versions, newDays: DutyDay[], changedDates: string[]): Map<string, string> {
  const takeovers = new Map<string, string>();
  // A Set's loop also visits what is added during it, so a trip follows a flight that it holds.
  const sources = new Set(changedDates);
  for (const source of sources) {
    const sourceDays = versions.allOn(source);
    for (const day of newDays) {
      if (sources.has(day.date) || !sourceDays.some((sourceDay) => sharesWork(day, sourceDay))) continue;
      takeovers.set(day.date, source);
      sources.add(day.date);
    }
  }
  return takeovers;
}

export function planRoster(state: RosterState, range: DateRange, days: DutyDay[], now: number): RosterPlan {
  const versions = new Versions(state, range, days);
  const { firstPublished, corrected, altered } = sortSentDates(versions, state.published, now);
  const standing = new Map(state.pending.map((change) => [change, versions.proposedBy(change)]));

  const newDays = present(firstPublished.values());
  const changedDates = [...altered, ...[...standing.values()].flat()].filter((date) => !corrected.has(date));
  for (const [date, source] of findTakeovers(versions, newDays, changedDates)) {
    firstPublished.delete(date);
    altered.add(date).add(source);
  }

  const approvedNow = (date: string) =>
    (corrected.has(date) ? corrected : firstPublished.has(date) ? firstPublished : versions.approved).get(date);
  const needsApproval = (date: string) => differs(approvedNow(date), versions.wanted(date));

  const touched = [...altered, ...corrected.keys(), ...newDays.map(({ date }) => date)];
  const touchedTrips = versions.tripsOn(touched);
  const toApprove = [...altered].filter(needsApproval);
  const onlyCarries = toApprove.length === 0;
  const superseded: ScheduleChange[] = [];
  // Carrying one change's days widens the replacement, which may then reach another.
  for (;;) {
    const span = spanOf(toApprove);
    const stale = [...standing].find(
      ([change, proposed]) =>
        (span && overlaps(span, rangeOf(change))) ||
        touched.some((date) => changeCovers(change, date)) ||
        [...versions.tripsOn(proposed)].some((trip) => touchedTrips.has(trip)),
    );
    if (!stale) break;
    const [change, proposed] = stale;
    standing.delete(change);
    superseded.push(change);
    toApprove.push(...proposed.filter(needsApproval));
  }

  const span = spanOf(toApprove);
  const change = span && {
    fromDate: span.from,
    toDate: span.to,
    before: present(datesIn(span).map(approvedNow)),
    after: present(datesIn(span).map((date) => versions.wanted(date))),
  };
  return { firstPublished, corrected, superseded, change: change ?? null, onlyCarries };
}
