// Decides what a roster from the office does to a person's schedule. Pure: it reads and stores nothing.
import {
  anythingDiffers,
  changeCovers,
  contentDiffers,
  datesAlteredBy,
  datesIn,
  daysByDate,
  inRange,
  isSameFlight,
  jstDate,
  overlaps,
  rangeOf,
  spanOf,
  stepsOf,
  withChanges,
  type ChangeContent,
  type DateRange,
  type DutyDay,
  type ScheduleChange,
} from '@crewsched/core';

/** A blank date has no days. */
type DaysByDate = Map<string, DutyDay[]>;

export interface RosterState {
  /** At least the days from the first to the last date of the sent range and the pending changes. */
  approved: DutyDay[];
  pending: ScheduleChange[];
  published: DateRange[];
}

export interface RosterPlan {
  /** Dates never published before that go straight in, blank ones too. */
  firstPublished: DaysByDate;
  /** Dates that are over, or differ only in information, to be put right in place. */
  corrected: DaysByDate;
  superseded: ScheduleChange[];
  /** Those of them that lead to the new change, oldest first. The rest have no day left to ask for, and are withdrawn. */
  replaced: ScheduleChange[];
  change: ChangeContent | null;
  /** The dates of the change that differ from what was last sent. Its others are carried. */
  sentAnew: string[];
  /** The change asks for nothing that the superseded ones did not. */
  onlyCarries: boolean;
}

const BLANK: DutyDay[] = [];

function daysOnDate(days: DutyDay[]): (date: string) => DutyDay[] {
  const byDate = daysByDate(days);
  return (date) => byDate.get(date) ?? BLANK;
}

/** The approved roster with every pending change applied, which is what the office last sent. */
export const lastSentDays = ({ approved, pending }: RosterState) => withChanges(approved, pending);

const isOver = (date: string, days: DutyDay[], now: number) =>
  date < jstDate(now) && days.flatMap(stepsOf).every(({ epochMs }) => epochMs <= now);

const sharesWork = (a: DutyDay, b: DutyDay) =>
  (a.tripId !== null && a.tripId === b.tripId) ||
  a.jobs.some((job) => b.jobs.some((other) => isSameFlight(job, other)));

/** Every version of a person's days that a plan weighs. */
class DayVersions {
  readonly approved;
  readonly lastSent;
  readonly sent;

  constructor(
    state: RosterState,
    readonly range: DateRange,
    days: DutyDay[],
  ) {
    this.approved = daysOnDate(state.approved);
    this.lastSent = daysOnDate(lastSentDays(state));
    this.sent = daysOnDate(days);
  }

  /** What the office now wants on a date, numbered to follow the approved days. */
  wanted(date: string): DutyDay[] {
    const approved = this.approved(date);
    const days = inRange(date, this.range) ? this.sent(date) : this.lastSent(date);
    const version = (approved[0]?.version ?? 0) + 1;
    return anythingDiffers(days, approved) ? days.map((day) => ({ ...day, version })) : approved;
  }

  allOn = (date: string) => [...this.approved(date), ...this.lastSent(date), ...this.sent(date)];

  tripsOn = (dates: Iterable<string>) => new Set([...dates].flatMap(this.allOn).flatMap((day) => day.tripId ?? []));
}

function sortSentDates(versions: DayVersions, published: DateRange[], now: number) {
  const firstPublished: DaysByDate = new Map();
  const corrected: DaysByDate = new Map();
  const altered = new Set<string>();
  for (const date of datesIn(versions.range)) {
    const approved = versions.approved(date);
    const sent = versions.sent(date);
    const goesStraightIn = () => !contentDiffers(sent, approved) || isOver(date, [...approved, ...sent], now);
    if (!published.some((range) => inRange(date, range))) firstPublished.set(date, sent);
    else if (!anythingDiffers(sent, versions.lastSent(date))) continue;
    else if (anythingDiffers(sent, approved) && goesStraightIn()) corrected.set(date, versions.wanted(date));
    else altered.add(date);
  }
  return { firstPublished, corrected, altered };
}

/**
 * New dates that take over a flight or a trip from a changed day. Published at once, they would put the flight on the
 * schedule twice, or half a trip. Each maps to the changed date that it depends on.
 */
function findTakeovers(versions: DayVersions, newDays: DutyDay[], changedDates: string[]): Map<string, string> {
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
  const versions = new DayVersions(state, range, days);
  const { firstPublished, corrected, altered } = sortSentDates(versions, state.published, now);
  const standing = new Map(state.pending.map((change) => [change, datesAlteredBy(change)]));

  const newDays = [...firstPublished.values()].flat();
  const changedDates = [...altered, ...[...standing.values()].flat()].filter((date) => !corrected.has(date));
  for (const [date, source] of findTakeovers(versions, newDays, changedDates)) {
    firstPublished.delete(date);
    altered.add(date).add(source);
  }

  const approvedNow = (date: string) => corrected.get(date) ?? firstPublished.get(date) ?? versions.approved(date);
  const needsApproval = (date: string) => contentDiffers(approvedNow(date), versions.wanted(date));

  const touched = [...altered, ...corrected.keys(), ...newDays.map(({ date }) => date)];
  const touchedTrips = versions.tripsOn(touched);
  const toApprove = [...altered].filter(needsApproval);
  const sentAnew = toApprove.filter((date) => anythingDiffers(versions.lastSent(date), versions.wanted(date)));
  const onlyCarries = !sentAnew.some((date) => contentDiffers(versions.lastSent(date), versions.wanted(date)));
  const superseded: ScheduleChange[] = [];
  const stillAsking = new Set<ScheduleChange>();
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
    const carried = proposed.filter(needsApproval);
    if (carried.length > 0) stillAsking.add(change);
    toApprove.push(...carried);
  }

  const span = spanOf(toApprove);
  const change = span && {
    fromDate: span.from,
    toDate: span.to,
    before: datesIn(span).flatMap(approvedNow),
    after: datesIn(span).flatMap((date) => versions.wanted(date)),
  };
  const replaced = state.pending.filter((old) => stillAsking.has(old));
  return { firstPublished, corrected, superseded, replaced, change: change ?? null, sentAnew, onlyCarries };
}
