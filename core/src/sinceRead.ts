// What differs between what a person last read of a change and what staff ask now.
import type { RosterContext } from './context';
import type { DutyDay, LastRead, ScheduleChange } from './contract';
import { inRange } from './dates';
import { changeCovers, rangeOf, withChanges } from './days';
import type { Impact } from './impact/impact';
import { reviewChange } from './impact/review';
import { summarize, weightOf, type Summary, type SummaryLine } from './impact/summary';
import { compareText } from './lists';

/** When each change was first on this phone's screen, by id, for as long as the server may not know. */
export type Looks = Record<string, string | undefined>;

export const isWithdrawn = ({ status, supersededBy, recordedAt }: ScheduleChange) =>
  status === 'SUPERSEDED' && !supersededBy && !recordedAt;

/** The change and its replacements in turn, as far as `known` holds them. */
export function successionOf(change: ScheduleChange, known: ScheduleChange[]): ScheduleChange[] {
  const replacement = known.find(({ id }) => id === change.supersededBy);
  return replacement ? [change, ...successionOf(replacement, known)] : [change];
}

const readingOf = (change: ScheduleChange, seenAt: string | null | undefined): LastRead[] =>
  seenAt ? [{ seenAt, ranges: [rangeOf(change)], days: change.after }] : [];

/** What the person read that staff have since replaced by this change, or withdrawn with it. Oldest first. */
export function readingsBehind(change: ScheduleChange, known: ScheduleChange[], looks: Looks): LastRead[] {
  const isUnreported = ({ id, seenAt }: ScheduleChange) => id !== change.id && !seenAt && looks[id];
  const replaced = known.filter(
    (other) => isUnreported(other) && successionOf(other, known).some(({ id }) => id === change.id),
  );
  return [
    ...(change.lastRead ? [change.lastRead] : []),
    ...replaced.flatMap((other) => readingOf(other, looks[other.id])),
    ...(isWithdrawn(change) ? readingOf(change, change.seenAt ?? looks[change.id]) : []),
  ].sort((a, b) => compareText(a.seenAt, b.seenAt));
}

/** A replacement leaves out a date that went back to the approved one, so this can be wider than the change. */
export function spanSinceRead(change: ScheduleChange, readings: LastRead[]) {
  const ends = [rangeOf(change), ...readings.flatMap(({ ranges }) => ranges)]
    .flatMap(({ from, to }) => [from, to])
    .sort();
  return { fromDate: ends[0] ?? change.fromDate, toDate: ends.at(-1) ?? change.toDate };
}

const withReading = (roster: DutyDay[], { ranges, days }: LastRead) =>
  withChanges(
    roster,
    ranges.map((range) => ({
      fromDate: range.from,
      toDate: range.to,
      after: days.filter(({ date }) => inRange(date, range)),
    })),
  );

/** `roster` is the approved one around `spanSinceRead`, and `pending` all the person's pending changes. */
export function impactsSinceRead(
  change: ScheduleChange,
  readings: LastRead[],
  roster: DutyDay[],
  pending: ScheduleChange[],
  context: RosterContext,
): Impact[] {
  const span = spanSinceRead(change, readings);
  const inSpan = (days: DutyDay[]) => days.filter(({ date }) => changeCovers(span, date));
  const others = pending.filter(({ id }) => id !== change.id);
  const read = readings.reduce(withReading, withChanges(roster, others));
  const asked = withChanges(roster, pending);
  return reviewChange({ ...span, before: inSpan(read), after: inSpan(asked) }, asked, [], context).impacts.filter(
    (impact) => weightOf(impact) !== 'totals',
  );
}

const VANISHING_KINDS: Impact['kind'][] = [
  'pickupRemoved',
  'stayRemoved',
  'dutyRemoved',
  'jobsRemoved',
  'hotelRemoved',
];

function dropsDeadhead(impact: Impact): boolean {
  const jobs = impact.kind === 'jobsRemoved' ? impact.jobs : impact.kind === 'dutyRemoved' ? impact.duty.day.jobs : [];
  return jobs.some(({ deadhead }) => deadhead);
}

/**
 * What was proposed and then dropped is in neither column of a comparison, so a line of each such kind never folds.
 * `isTold` picks out what the change's own summary says, which gives way to what only this one can.
 */
export function summarizeSinceRead(impacts: Impact[], now: number, isTold: (line: SummaryLine) => boolean): Summary {
  const usual = summarize(impacts, now);
  const weightiest = usual.lead ? [usual.lead] : [];
  const all = [...weightiest, ...usual.lines];
  const untold = all.filter((line) => !isTold(line));
  const vanished = [
    ...untold.flat().filter(dropsDeadhead),
    ...VANISHING_KINDS.flatMap((kind) => untold.flat().find((impact) => impact.kind === kind) ?? []),
  ];
  const lead = [...weightiest, ...vanished].find((impact) => untold.includes(impact)) ?? usual.lead;
  const lines = all.filter((line) => line !== lead);
  const kept = new Set([...weightiest, ...vanished, ...usual.neverFolded.filter((line) => untold.includes(line))]);
  const byNeed = new Set([...usual.foldable.filter((line) => untold.includes(line)), ...usual.neverFolded, ...lines]);
  return {
    lead,
    lines,
    neverFolded: lines.filter((line) => kept.has(line)),
    foldable: [...byNeed].filter((line) => !kept.has(line)),
  };
}
