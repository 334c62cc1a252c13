// The phone's copy of the roster.
import { addMonths, datesIn, inRange, monthOf, type DateRange, type DutyDay, type SyncReply } from '@crewsched/core';
import type { LastSeen } from './unseenUpdates';

export const SYNCED_DOCUMENTS = ['me', 'codes', 'places', 'holidays', 'contacts', 'flights', 'changes'] as const;

export const DOCUMENT_NAMES = [...SYNCED_DOCUMENTS, 'lastSeen', 'extent'] as const;

export interface Documents extends Required<Pick<SyncReply, (typeof SYNCED_DOCUMENTS)[number]>> {
  lastSeen: LastSeen;
  extent: Extent;
}

/** From `keptFrom` on, the phone has been told of every month. Those that it does not list hold no days. */
interface Extent {
  keptFrom: string;
  filledMonths: string[];
}

export interface SyncState {
  cursor?: string;
  syncedAt: number;
}

export type Months = Record<string, DutyDay[] | undefined>;

export interface Roster extends Partial<Documents> {
  months: Months;
  /** Months whose download failed, as against those still on their way. */
  failedMonths: string[];
}

export const NO_ROSTER: Roster = { months: {}, failedMonths: [] };

export const NO_DAYS: DutyDay[] = [];

export const withNeighbours = (month: string) => [-1, 0, 1].map((offset) => addMonths(month, offset));

/** Months from this one on are read without being asked for, and stay on a phone that is full. */
export const firstRecentMonth = (today: string) => addMonths(monthOf(today), -3);

export const isKnownEmpty = (extent: Extent | undefined, month: string) =>
  extent !== undefined && month >= extent.keptFrom && !extent.filledMonths.includes(month);

/** Undefined if that alters nothing. */
export function withMonthsFilled(extent: Extent | undefined, months: string[]): Extent | undefined {
  const added = months.filter((month) => isKnownEmpty(extent, month));
  return extent && added.length ? { ...extent, filledMonths: [...extent.filledMonths, ...added].sort() } : undefined;
}

/** Undefined while the month is not loaded. */
export const daysOfMonth = ({ months, extent }: Roster, month: string) =>
  months[month] ?? (isKnownEmpty(extent, month) ? NO_DAYS : undefined);

export type Coverage = 'ready' | 'unpublished' | 'loading' | 'notDownloaded';

/** Why a date with no duty has none: a blank must never be mistaken for a day off. */
export function coverageOf(roster: Roster, date: string): Coverage {
  if (roster.me && !roster.me.publishedRanges.some((range) => inRange(date, range))) return 'unpublished';
  if (daysOfMonth(roster, monthOf(date))) return 'ready';
  return roster.failedMonths.includes(monthOf(date)) ? 'notDownloaded' : 'loading';
}

export interface Uncovered extends DateRange {
  kind: Exclude<Coverage, 'ready'>;
}

/** The runs of dates about which the phone knows nothing, in order. */
export function uncoveredIn(roster: Roster, range: DateRange): Uncovered[] {
  const runs: (DateRange & { kind: Coverage })[] = [];
  for (const date of datesIn(range)) {
    const kind = coverageOf(roster, date);
    const last = runs.at(-1);
    if (last?.kind === kind) last.to = date;
    else runs.push({ kind, from: date, to: date });
  }
  return runs.filter((run): run is Uncovered => run.kind !== 'ready');
}
